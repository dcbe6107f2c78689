const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Deferred, so that in an ordinary launch the scene starts React Native first, with its deep link.
const START_WITHOUT_SCENE = `    DispatchQueue.main.async {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default()
      )
    }`;

/**
 * A message from the watch launches the iOS app without a scene, and Expo starts React Native only
 * when a scene connects. This runs the JavaScript without one; a later scene reuses that runtime.
 */
module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: START_WITHOUT_SCENE,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag: 'background-launch',
      comment: '//',
    }).contents;
    return delegateConfig;
  });
};
