const { copyFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const FONT_PATHS = [
  require.resolve('@expo-google-fonts/space-grotesk/400Regular/SpaceGrotesk_400Regular.ttf'),
  require.resolve('@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf'),
];

/** Copies the fonts that targets/watch/Info.plist names into that target. Git ignores the copies. */
module.exports = function withWatchFonts(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const targetDirectory = path.join(modConfig.modRequest.projectRoot, 'targets/watch');
      for (const fontPath of FONT_PATHS) {
        await copyFile(fontPath, path.join(targetDirectory, path.basename(fontPath)));
      }
      return modConfig;
    },
  ]);
};
