/**
 * What Node has, but neither the app's Hermes (`PredefinedStrings.def`) nor React
 * Native (`polyfillGlobal`) defines. Test tools need `Buffer`, `process` and
 * `WebAssembly`, so ESLint keeps those out of `src/` instead.
 */
const MISSING_BUILT_INS = [
  [
    globalThis,
    'Atomics BroadcastChannel CompressionStream DecompressionStream Iterator MessageChannel ReadableStream SharedArrayBuffer TextDecoderStream TextEncoderStream TransformStream WritableStream crypto',
  ],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [ArrayBuffer.prototype, 'resize transfer transferToFixedLength'],
  [Object.getPrototypeOf(Uint8Array.prototype), 'toSorted'],
  [
    Intl,
    'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
  ],
  [Math, 'f16round sumPrecise'],
  [RegExp, 'escape'],
  [
    // Iterator.prototype
    Object.getPrototypeOf(Object.getPrototypeOf([].values())),
    'drop every filter find flatMap forEach map reduce some take toArray',
  ],
];

for (const [owner, names] of MISSING_BUILT_INS) {
  for (const name of names.split(' ')) delete owner[name];
}
