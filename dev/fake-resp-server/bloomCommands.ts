import type { CommandTable } from './Client';
import { parseInteger } from './commandArguments';
import { CommandError, createStatus, OK } from './replies';

const BLOOM_TYPE = 'MBbloom--';
const DEFAULT_EXPANSION_RATE = 2;

/** An empty filter, so that a module type's summary can be shown. Its value is its capacity. */
export const bloomCommands: CommandTable = {
  'BF.RESERVE': {
    arity: 4,
    flag: 'write',
    run({ database }, key, _errorRate, capacity) {
      if (database.get(key)) throw new CommandError('ERR item exists');
      database.set(key, { type: BLOOM_TYPE, value: capacity });
      return OK;
    },
  },
  'BF.INFO': {
    arity: 2,
    flag: 'readonly',
    run({ database }, key) {
      const capacity = database.getValue(key, BLOOM_TYPE);
      if (capacity === null) throw new CommandError('ERR not found');
      return Object.entries({
        Capacity: parseInteger(capacity),
        'Number of filters': 1,
        'Number of items inserted': 0,
        'Expansion rate': DEFAULT_EXPANSION_RATE,
      }).flatMap(([name, value]) => [createStatus(name), value]);
    },
  },
};
