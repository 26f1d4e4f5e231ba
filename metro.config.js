const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const createTransformOptions = require('./scripts/createTransformOptions');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  transformer: { getTransformOptions: async () => createTransformOptions() },
  resolver: {
    // quick-crypto is the phone's implementation of Node's `crypto`.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        context,
        moduleName === 'crypto' ? 'react-native-quick-crypto' : moduleName,
        platform,
      ),
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
