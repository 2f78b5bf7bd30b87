const { withAppDelegate } = require('expo/config-plugins');
const { insertCode } = require('./insertCode');

// The delay lets the scene of a normal launch start the host first, and the call then does nothing.
// In a debug build, the development client starts the host.
const START_HOST_SWIFT = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/**
 * Starts JavaScript when iOS launches the app for the background task. Expo starts it only when a
 * scene connects, and such a launch can have none.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withIosBackgroundLaunch(config) {
  return withAppDelegate(
    config,
    insertCode({
      tag: 'start-host-without-scene',
      code: START_HOST_SWIFT,
      before: /return super\.application\(application, didFinishLaunchingWithOptions/,
    }),
  );
};
