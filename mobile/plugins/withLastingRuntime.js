const withManifestEntries = require('./withManifestEntries');

/** Names the headless loader of `modules/patrol-system` in place of Expo's. */
module.exports = function withLastingRuntime(config) {
  const loader = {
    'android:value': 'expo.modules.patrolsystem.LastingAppLoader',
    'tools:replace': 'android:value',
  };
  return withManifestEntries(config, [
    ['meta-data', 'org.unimodules.core.AppLoader#react-native-headless', loader],
  ]);
};
