const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { getTransformOptions } = require('./metro.transform');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
config.transformer.getTransformOptions = getTransformOptions;

module.exports = config;
