const { withAppDelegate } = require("expo/config-plugins");

const LAUNCH_RETURN = "return super.application(application, didFinishLaunchingWithOptions: launchOptions)";

// expo-sqlite stores its databases in Documents/SQLite. The flag on a directory covers the files in it.
const EXCLUSION_CODE = `var databaseDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite")
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(resourceValues)`;

/**
 * Keeps the database, which holds customer prices and orders, out of iOS backups. No Expo module sets this flag.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withDatabaseBackupExclusion(config) {
  return withAppDelegate(config, (delegateConfig) => {
    const { modResults: file } = delegateConfig;
    if (!file.contents.includes(LAUNCH_RETURN)) throw new Error(`${file.path} does not contain "${LAUNCH_RETURN}"`);
    if (!file.contents.includes(EXCLUSION_CODE)) {
      file.contents = file.contents.replace(LAUNCH_RETURN, `${EXCLUSION_CODE}\n\n    ${LAUNCH_RETURN}`);
    }
    return delegateConfig;
  });
};
