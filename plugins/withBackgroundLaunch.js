const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_RETURN_STATEMENT =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

// Every scene-based launch begins in the background state, so only the absence of a scene a moment
// later identifies a background launch. A scene that connects afterwards reuses the host. A debug
// build is excluded, because expo-dev-client selects the bundle.
const BACKGROUND_LAUNCH_SOURCE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 0.5) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: launchOptions,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration.default())
      }
    }
#endif

`;

/**
 * Runs JavaScript when iOS launches the app for a notification's button. Expo starts React Native
 * only when a scene connects, and that launch has no scene.
 */
module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(LAUNCH_RETURN_STATEMENT)) {
      throw new Error(`AppDelegate.swift must contain "${LAUNCH_RETURN_STATEMENT.trim()}"`);
    }
    if (!contents.includes(BACKGROUND_LAUNCH_SOURCE)) {
      modConfig.modResults.contents = contents.replace(
        LAUNCH_RETURN_STATEMENT,
        BACKGROUND_LAUNCH_SOURCE + LAUNCH_RETURN_STATEMENT,
      );
    }
    return modConfig;
  });
};
