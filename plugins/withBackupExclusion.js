const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_STATEMENTS = `\
    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    do {
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on the document directory failed: %@", error.localizedDescription)
    }`;

/**
 * Excludes the document directory, which holds the photos, from iOS backups at each launch.
 * `android.allowBackup` in app.json does the same on Android.
 */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    // mergeContents throws if `anchor` is absent, so a changed template fails the prebuild.
    const { contents } = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: appDelegateConfig.modResults.contents,
      newSrc: SWIFT_STATEMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: '//',
    });
    return { ...appDelegateConfig, modResults: { ...appDelegateConfig.modResults, contents } };
  });
};
