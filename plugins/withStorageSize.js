const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Sets the size limit of AsyncStorage's Android database, which is 6 MB by default. No space is reserved. */
module.exports = function withStorageSize(appConfig, { sizeMb }) {
  return withGradleProperties(appConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMb),
    );
    return config;
  });
};
