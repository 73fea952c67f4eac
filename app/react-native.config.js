module.exports = {
  dependencies: {
    // Its Android half never reports success and fails on Android 13, so mail goes through react-native-share there.
    'react-native-mail': { platforms: { android: null } },
  },
};
