const sentry = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

let config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
config.resolver.sourceExts.push('po');

// These leave out the parts of Sentry that are for browsers and servers.
config = sentry.withSentryResolver(config);
config = sentry.withSentryFeedbackResolver(config);
config = sentry.withSentryExcludeServerOnlyResolver(config);

module.exports = config;
