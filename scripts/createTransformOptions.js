const { readdirSync } = require('node:fs');
const path = require('node:path');

/**
 * Their loops run once per key or byte. An inline `require` is evaluated at
 * each use of an import, which costs Hermes up to a fifth of their time.
 */
const HOT_DIRECTORIES = [
  'src/lib/analysis',
  'src/lib/bytes',
  'src/lib/decoders/serialization',
  'src/lib/decoders/tree',
  'src/lib/patterns',
  'src/lib/resp',
  'src/lib/scan',
];

function listFiles(directory) {
  const directoryPath = path.join(__dirname, '..', directory);
  return readdirSync(directoryPath).map((name) =>
    path.join(directoryPath, name),
  );
}

/** React Native's defaults for Metro, without inline requires in `HOT_DIRECTORIES` and `extraDirectories`. */
module.exports = function createTransformOptions(extraDirectories = []) {
  const files = [...HOT_DIRECTORIES, ...extraDirectories].flatMap(listFiles);
  const blockList = Object.fromEntries(files.map((file) => [file, true]));
  return {
    transform: {
      experimentalImportSupport: false,
      inlineRequires: { blockList },
    },
  };
};
