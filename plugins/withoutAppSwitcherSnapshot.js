const { withAppDelegate, withMainActivity } = require('expo/config-plugins');
const { insertCode } = require('./insertCode');

const TAG = 'hide-app-switcher-snapshot';

// Before Android 13 the only means is FLAG_SECURE, which also blocks the user's screenshots.
const DISABLE_SNAPSHOT_KOTLIN = `    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

// iOS takes the snapshot when this callback returns. A subview of the window covers modals too.
const COVER_WINDOW_SWIFT = `  private var snapshotCover: UIView?

  public override func applicationDidEnterBackground(_ application: UIApplication) {
    super.applicationDidEnterBackground(application)
    guard let window, snapshotCover == nil else { return }
    let cover = UIView(frame: window.bounds)
    cover.autoresizingMask = [.flexibleWidth, .flexibleHeight]
    cover.backgroundColor = .systemBackground
    window.addSubview(cover)
    snapshotCover = cover
  }

  public override func applicationWillEnterForeground(_ application: UIApplication) {
    super.applicationWillEnterForeground(application)
    snapshotCover?.removeFromSuperview()
    snapshotCover = nil
  }`;

/**
 * Blanks the app's picture in the app switcher, which the system stores outside the encrypted
 * database. expo-screen-capture would add media permissions, and its iOS blur lies under a modal.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutAppSwitcherSnapshot(config) {
  config = withMainActivity(
    config,
    insertCode({ tag: TAG, code: DISABLE_SNAPSHOT_KOTLIN, before: /super\.onCreate\(/ }),
  );
  return withAppDelegate(
    config,
    insertCode({ tag: TAG, code: COVER_WINDOW_SWIFT, before: /\/\/ Linking API/ }),
  );
};
