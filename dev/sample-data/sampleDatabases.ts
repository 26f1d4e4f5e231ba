import type { Command } from '../../src/lib/resp/encodeCommands';
import type { ConnectionSeed } from '../AppSeed';
import { createBullMqData } from './bullMqData';
import {
  createCheckoutData,
  createEmailQueue,
  createLeaderboard,
} from './checkoutData';
import {
  createHashCommand,
  createHexId,
  DAY,
  getCustomer,
  HOUR,
  mapRange,
  pickItem,
} from './sampleValues';
import { createStuckStream } from './streamData';

interface SampleDatabase {
  connection: Pick<ConnectionSeed, 'name' | 'group' | 'isReadOnly'>;
  idleSeconds: number;
  createData: () => Command[];
}

function createSessionData(): Command[] {
  const createSession = (index: number): Command[] => {
    const key = `session:${createHexId(index, 16)}`;
    const { locale } = getCustomer(index);
    return [
      createHashCommand(key, { user_id: 1001 + index, locale }),
      ['EXPIRE', key, HOUR + index * 97],
    ];
  };
  const createTemporaryKey = (index: number): Command[] => {
    const kind = pickItem(['import', 'upload'], index);
    return [['SET', `tmp:${kind}:${createHexId(index, 8)}`, 'pending']];
  };
  return [
    ...mapRange(400, createSession),
    ...mapRange(1200, createTemporaryKey),
  ];
}

/** The array index is the database index. */
export const SAMPLE_DATABASES: SampleDatabase[] = [
  {
    connection: { name: 'Checkout cache', group: 'staging' },
    idleSeconds: 0,
    createData: createCheckoutData,
  },
  {
    connection: { name: 'Job queue', group: 'staging' },
    idleSeconds: HOUR / 2,
    createData: () => [
      ...createEmailQueue('queue:emails', 180),
      ...createEmailQueue('queue:emails:failed', 4),
      ...createStuckStream('queue:fulfillment'),
      ...createBullMqData(),
    ],
  },
  {
    connection: { name: 'Sessions EU', group: 'production' },
    idleSeconds: 2 * HOUR,
    createData: createSessionData,
  },
  {
    connection: { name: 'Rate limits', group: 'production' },
    idleSeconds: DAY,
    createData: () =>
      mapRange(120, (index) => [
        ['SET', `rate:api:203.0.113.${index}`, 1 + (index % 60), 'EX', HOUR],
      ]),
  },
  {
    connection: { name: 'Leaderboards', group: 'production', isReadOnly: true },
    idleSeconds: 7 * DAY,
    createData: () =>
      ['daily', 'weekly', 'monthly'].flatMap((period) =>
        createLeaderboard(`leaderboard:${period}`, 300),
      ),
  },
  {
    connection: { name: 'Laptop', group: 'local' },
    idleSeconds: 13 * DAY,
    createData: () => [],
  },
];
