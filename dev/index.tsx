import '@expo/metro-runtime';
import { followDevLink } from './app/dev-link';
import { registerRootComponent } from 'expo';
import { Root } from '@/root';
import { createApp } from '@/services/create-app';
import { createBrowser } from './app/browser';

const app = createApp(createBrowser());

void followDevLink(app).then(() => {
  void app.start();
  registerRootComponent(() => <Root app={app} />);
});
