import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

// A ceiling, not an allocation. It must hold the largest cache (500 MB), SQLite's partly filled
// pages, and the bookmarks, which do not count toward the cache limit.
const DATABASE_SIZE_MB = 2048;

/** Raises AsyncStorage's limit on Android, which is 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;
