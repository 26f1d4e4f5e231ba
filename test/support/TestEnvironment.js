const { runInContext } = require('node:vm');
const { TestEnvironment: NodeEnvironment } = require('jest-environment-node');

/** The built-ins that hot code reads and that neither fake timers nor tests replace. */
const CONSTANT_GLOBALS = [
  'Array',
  'ArrayBuffer',
  'Boolean',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Promise',
  'Reflect',
  'Set',
  'String',
  'Symbol',
  'Uint8Array',
  'WeakMap',
  'globalThis',
];

/**
 * In Jest's sandbox each read of a global calls into C++. A top-level constant
 * of the same name shadows the global and is read directly. Jest's own option,
 * `sandboxInjectedGlobals`, breaks any module that declares one of the names.
 */
module.exports = class TestEnvironment extends NodeEnvironment {
  constructor(config, context) {
    super(config, context);
    runInContext(
      `const { ${CONSTANT_GLOBALS.join(', ')} } = this;`,
      this.getVmContext(),
    );
  }
};
