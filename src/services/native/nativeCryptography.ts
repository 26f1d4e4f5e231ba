// The order matters: ssh2 needs the globals while it loads.
import './installNodeGlobals';

export * from '../../lib/tunnel/cryptography';
