import { LIBRARY_NAME } from '../../src/lib/connection/clientIdentification';

const IDENTIFICATION = new RegExp(
  `^CLIENT (ID|SETNAME ${LIBRARY_NAME}-.*|SETINFO LIB-.*|NO-TOUCH ON)$`,
);

/** Returns a test, for one socket's commands in order, of whether each is part of the app's introduction. */
export function createIdentificationFilter() {
  let hasEnded = false;
  return (command: string[]): boolean => {
    if (hasEnded) return false;
    const isIdentification = IDENTIFICATION.test(command.join(' '));
    hasEnded = !isIdentification && command[0] !== 'AUTH';
    return isIdentification;
  };
}
