const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Another device cannot decrypt these values, because their key stays in the Keystore.
const EXCLUSION = '<exclude domain="sharedpref" path="SecureStore.xml" />';

/** The first resource applies up to Android 11, the second from Android 12. */
const RESOURCES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    content: `<full-backup-content>${EXCLUSION}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    content: `<data-extraction-rules>
  <cloud-backup>${EXCLUSION}</cloud-backup>
  <device-transfer>${EXCLUSION}</device-transfer>
</data-extraction-rules>`,
  },
];

async function writeResources(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const { name, content } of RESOURCES) {
    await writeFile(path.join(directory, `${name}.xml`), content);
  }
  return modConfig;
}

function referenceResources(manifestConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
  for (const { attribute, name } of RESOURCES) application.$[attribute] = `@xml/${name}`;
  return manifestConfig;
}

/**
 * Lets Android's backup and device transfer carry everything but the tokens. The rules of
 * expo-secure-store include only shared preferences, which leaves out the database and the covers.
 */
module.exports = function withBackupRules(config) {
  const configWithResources = withDangerousMod(config, ['android', writeResources]);
  return withAndroidManifest(configWithResources, referenceResources);
};
