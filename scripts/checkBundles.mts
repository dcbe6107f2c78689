// Exports the iOS and Android bundles and fails when one holds a file from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_PATH_PATTERN = /^\/?(dev|test|e2e|benchmarks)\/|^\/?(src|app)\/.*\.test\./;

function readSourcePaths(platform: string): string[] {
  const [mapPath] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.map`);
  if (!mapPath) throw new Error(`the export has no source map for ${platform}`);
  return (JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }).sources;
}

execFileSync(
  'expo',
  [
    'export',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    // The Hermes compiler that ships with React Native runs only on x64 under Linux.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

for (const platform of PLATFORMS) {
  const sourcePaths = readSourcePaths(platform);
  if (!sourcePaths.some((path) => /^\/?src\/Root\.tsx$/.test(path))) {
    throw new Error(
      `the ${platform} source map does not list src/Root.tsx relative to the project`,
    );
  }
  const unexpectedPaths = sourcePaths.filter((path) => NON_PRODUCTION_PATH_PATTERN.test(path));
  if (unexpectedPaths.length > 0) {
    throw new Error(`the ${platform} bundle holds ${unexpectedPaths.join(', ')}`);
  }
  const hasWatchModule = sourcePaths.some((path) =>
    path.includes('react-native-watch-connectivity'),
  );
  if (hasWatchModule !== (platform === 'ios')) {
    throw new Error(
      `the ${platform} bundle ${hasWatchModule ? 'holds' : 'lacks'} the watch module`,
    );
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/ or test/`);
}
