const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

/** Raises AsyncStorage's limit on Android from 6 MB, which a few years of history exceed. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherProperties, PROPERTY] };
  });
};
