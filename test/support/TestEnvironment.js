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

module.exports = class TestEnvironment extends NodeEnvironment {
  #intervals = [];

  constructor(config, context) {
    super(config, context);

    // In Jest's sandbox each read of a global calls into C++, but a top-level
    // constant that shadows it is read directly. Jest's `sandboxInjectedGlobals`
    // would break any module that declares one of these names.
    runInContext(
      `const { ${CONSTANT_GLOBALS.join(', ')} } = this;`,
      this.getVmContext(),
    );

    this.global.setInterval = (...args) => {
      const interval = setInterval(...args);
      this.#intervals.push(interval);
      return interval;
    };
  }

  async teardown() {
    // After a large value, redis-parser shrinks its buffer on an interval for
    // several seconds. It cannot be stopped, and would keep the worker alive.
    for (const interval of this.#intervals) clearInterval(interval);
    await super.teardown();
  }
};
