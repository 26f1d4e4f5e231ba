import { NativeModules } from 'react-native';
import { FakeTcpSocketsModule } from '../../fakes/FakeTcpSocketsModule';

/** Import this before react-native-tcp-socket, which reads its native module as it loads. */
export const tcpModule = new FakeTcpSocketsModule();

NativeModules.TcpSockets = tcpModule;

beforeEach(() => tcpModule.reset());
