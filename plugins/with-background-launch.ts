import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// A development build is excluded, because the dev launcher creates its own host.
const START_HOST = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default())
#endif`;

/**
 * Runs the JavaScript entry module on every iOS launch. With `ios.enableSceneSupport`, Expo starts
 * React Native when a scene connects, and a launch for a geofence or background task has no scene.
 */
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: START_HOST,
      tag: 'background-launch',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withBackgroundLaunch;
