import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/root';
import { createApp } from '@/services/create-app';
import { createPhone } from '@/services/device/phone';

const app = createApp(createPhone());
void app.start();

registerRootComponent(() => <Root app={app} />);
