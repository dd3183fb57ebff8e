const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises the 6 MB limit of async-storage's database on Android to `sizeInMegabytes`. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeInMegabytes),
    );
    return gradleConfig;
  });
};
