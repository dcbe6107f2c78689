const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

function createRemoval(className) {
  return { $: { 'android:name': `${TRANSPORT_PACKAGE}.${className}`, 'tools:node': 'remove' } };
}

/**
 * On Android expo-camera scans with ML Kit, which uploads usage metrics and has no setting to stop
 * that. This removes the components that schedule and send the uploads from the merged manifest.
 */
module.exports = function withoutScannerMetrics(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const isKept = (entry) => !entry.$['android:name'].startsWith(TRANSPORT_PACKAGE);
    application.service = [
      ...(application.service ?? []).filter(isKept),
      createRemoval('backends.TransportBackendDiscovery'),
      createRemoval('scheduling.jobscheduling.JobInfoSchedulerService'),
    ];
    application.receiver = [
      ...(application.receiver ?? []).filter(isKept),
      createRemoval('scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'),
    ];
    return manifestConfig;
  });
};
