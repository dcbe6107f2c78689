/** The dev project runs in Expo Go, a development build or the browser, so it needs no plugins. */
module.exports = {
  name: 'Sleevepick',
  slug: 'sleevepick',
  scheme: 'sleevepick',
  version: require('../package.json').version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
