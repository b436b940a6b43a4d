import '@expo/metro-runtime';
import { followDevLink } from './app/dev-link';
import { registerRootComponent } from 'expo';
import { report } from '@/lib/report';
import { Root } from '@/root';
import { createApp } from '@/services/create-app';
import { createBrowser } from './app/browser';
import { preloadMapAssets } from './app/maps/map-assets';

const app = createApp(createBrowser());

void followDevLink(app).then(async () => {
  void app.start();
  // The wait also frees the main thread, which Chromium needs to start the SQLite worker.
  await preloadMapAssets().catch(report);
  registerRootComponent(() => <Root app={app} />);
});
