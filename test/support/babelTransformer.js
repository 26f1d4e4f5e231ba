const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const TOOL_PACKAGES = [
  '@babel/core',
  '@react-native/babel-preset',
  'babel-jest',
  'react-native-worklets',
];
const CONFIG_PATHS = [__filename, require.resolve('../../babel.config.js')];
const INLINE_SOURCE_MAP = /\n\/\/# sourceMappingURL=data:.*$/;

const toolchainHash = createHash('sha1')
  .update(
    [
      ...TOOL_PACKAGES.map((name) => require(`${name}/package.json`).version),
      ...CONFIG_PATHS.map((configPath) => readFileSync(configPath, 'utf8')),
    ].join('\0'),
  )
  .digest('hex');

let babelJest;

/** babel-jest, tuned for the 2,000 modules that each screen test file loads. */
module.exports = {
  canInstrument: true,

  // The key of babel-jest loads Babel's configuration for every module, and
  // changes with the Jest configuration, the Node version and the directory.
  getCacheKey(sourceText, sourcePath, { config, instrument }) {
    const relativePath = path.relative(config.rootDir, sourcePath);
    return createHash('sha1')
      .update([toolchainHash, relativePath, instrument, sourceText].join('\0'))
      .digest('hex');
  },

  process(...args) {
    // In other environments, each worklet captures a stack trace when it is created.
    babelJest ??= require('babel-jest').createTransformer({
      envName: 'production',
    });
    const { code, map } = babelJest.process(...args);
    // Jest reads `map` for stack traces. The inline copy would only slow compilation.
    return { code: code.replace(INLINE_SOURCE_MAP, ''), map };
  },
};
