const withManifestEntries = require('./withManifestEntries');

const TRANSPORT = 'com.google.android.datatransport.runtime';
const REMOVE = { 'tools:node': 'remove' };

/**
 * The prebuilt expo-camera links Google's ML Kit whatever its settings say, and that reports its use
 * to Google. With no backend to discover, the transport drops each report. Scanning needs none of it.
 */
module.exports = function withoutScannerMetrics(config) {
  return withManifestEntries(config, [
    ['service', `${TRANSPORT}.backends.TransportBackendDiscovery`, REMOVE],
    ['service', `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`, REMOVE],
    [
      'receiver',
      `${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
      REMOVE,
    ],
    // This one has Play services download Google's scanner screen, which the app never opens.
    ['meta-data', 'com.google.mlkit.vision.DEPENDENCIES', REMOVE],
  ]);
};
