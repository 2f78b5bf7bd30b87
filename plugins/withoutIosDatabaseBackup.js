const { withAppDelegate } = require('expo/config-plugins');
const { insertCode } = require('./insertCode');

const EXCLUDE_FROM_BACKUP_SWIFT = `    var databaseDirectory = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite")
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(resourceValues)`;

/**
 * Keeps expo-sqlite's directory out of iCloud and computer backups, where a copy would outlive the
 * wipe. iOS offers this only as a file attribute, so the app delegate sets it at launch.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutIosDatabaseBackup(config) {
  return withAppDelegate(
    config,
    insertCode({
      tag: 'exclude-database-from-backup',
      code: EXCLUDE_FROM_BACKUP_SWIFT,
      before: /let delegate = ReactNativeDelegate\(\)/,
    }),
  );
};
