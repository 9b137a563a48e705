const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Puts `[tag, name, attributes]` entries in the manifest's application, over any of that name. */
module.exports = function withManifestEntries(config, entries) {
  return withAndroidManifest(config, (manifest) => {
    const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(ensureToolsAvailable(manifest.modResults));
    for (const [tag, name, attributes] of entries) {
      const others = (application[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
      application[tag] = [...others, { $: { 'android:name': name, ...attributes } }];
    }
    return manifest;
  });
};
