module.exports = {
  dependencies: {
    // Its Android side is an empty template, and Android has no watch app.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
