import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import '../../src/translations';
import { WAIT_TIMEOUT_MS } from '../../dev/waitUntil';
import { setWindowSize } from './setWindowSize';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-svg', () =>
  jest.requireActual('../fakes/reactNativeSvg'),
);

const FRAME_DURATION_MS = 16;

// The preset's clock is a mock, which would record each of React's calls.
performance.now = Date.now;
// The preset and Reanimated run a frame every millisecond.
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);

setUpTests();
configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

beforeEach(() => setWindowSize('phone'));

// Real sockets update the store at any time, outside `act`. React then schedules
// renders as it does on a device, and tests wait with `findBy` and `waitFor`.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
