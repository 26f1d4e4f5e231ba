export { WAIT_TIMEOUT_MS, waitUntil } from '../../dev/waitUntil';
