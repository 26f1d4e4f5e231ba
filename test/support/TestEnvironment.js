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
  #timers = [];

  constructor(config, context) {
    super(config, context);

    // In Jest's sandbox each read of a global calls into C++, but a top-level
    // constant that shadows it is read directly. Jest's `sandboxInjectedGlobals`
    // would break any module that declares one of these names.
    runInContext(
      `const { ${CONSTANT_GLOBALS.join(', ')} } = this;`,
      this.getVmContext(),
    );

    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...args) => {
        const timer = globalThis[name](...args);
        this.#timers.push(timer);
        return timer;
      };
    }
  }

  async teardown() {
    // Libraries leave timers that would keep the worker alive: animation frames,
    // and the interval on which redis-parser shrinks its buffer for seconds.
    for (const timer of this.#timers) clearTimeout(timer);
    await super.teardown();
  }
};
