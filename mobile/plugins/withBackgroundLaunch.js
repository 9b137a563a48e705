const withLaunchCode = require('./withLaunchCode');

/**
 * Under the scene lifecycle Expo starts React Native from the scene. A relaunch for a location event
 * may get no scene, and expo-task-manager has no loader of its own on iOS, so fixes would queue with
 * nothing to take them. This runs the entry file at every launch, and a scene joins that runtime.
 * A development build is left alone, since its launcher chooses the bundle.
 */
module.exports = function withBackgroundLaunch(config) {
  const swift = `
#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
#endif
`;
  return withLaunchCode(config, { tag: 'patrol-background-launch', swift });
};
