import '@rnmapbox/maps/setup-jest';
import { NativeModules } from 'react-native';

// Both native modules export these event types, but the library's mock omits them.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  MapLoadingError: 'MapLoadingError',
  CameraChanged: 'CameraChanged',
});
