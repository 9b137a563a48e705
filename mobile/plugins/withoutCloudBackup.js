const withLaunchCode = require('./withLaunchCode');

/**
 * The database and the photos are in Documents, which iOS backs up to iCloud. They hold access notes,
 * and a restored copy would replay another phone's queue. The mark covers all that the folder holds.
 */
module.exports = function withoutCloudBackup(config) {
  const swift = `
    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Patrol could not keep its data out of backups: %@", error.localizedDescription)
    }
`;
  return withLaunchCode(config, { tag: 'patrol-no-backup', swift });
};
