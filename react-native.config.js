const { existsSync } = require('node:fs');
const path = require('node:path');

const hasFirebase = ['GoogleService-Info.plist', 'google-services.json'].some((fileName) =>
  existsSync(path.join(__dirname, fileName)),
);
const unlinked = { platforms: { ios: null, android: null } };

// Firebase's native modules fail at launch when its configuration files are absent.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
