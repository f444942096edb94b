const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android refuses AsyncStorage writes past 6 MB unless this build property allows more. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
};
