import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setImmediate } from 'node:timers';
import { DeviceEventEmitter, NativeModules } from 'react-native';

// Import this before react-native-tcp-socket, which reads its native module as it loads.

const LIBRARY_SOURCE_DIRECTORY = path.join(
  __dirname,
  '../../../../node_modules/react-native-tcp-socket/android/src/main/java',
);
const METHOD_NAMES = ['connect', 'startTLS', 'listen', 'write', 'setNoDelay', 'end', 'destroy', 'close'];

let classDirectory: string;
let javaProcess: ChildProcess;

function formatArgument(value: unknown): string {
  return String(
    typeof value === 'object'
      ? new URLSearchParams(value as Record<string, string>)
      : value,
  );
}

/** Calls a method of SocketHost.java. */
export function callJava(name: string, ...args: unknown[]): void {
  javaProcess.stdin?.write(`${[name, ...args].map(formatArgument).join('\t')}\n`);
}

NativeModules.TcpSockets = {
  ...Object.fromEntries(
    METHOD_NAMES.map((name) => [name, callJava.bind(undefined, name)]),
  ),
  addListener: () => {},
  removeListeners: () => {},
};

beforeAll(() => {
  classDirectory = mkdtempSync(path.join(tmpdir(), 'keyloupe-java-'));
  const sourcePaths = [LIBRARY_SOURCE_DIRECTORY, path.join(__dirname, 'stubs')];
  execFileSync('javac', [
    ...['-d', classDirectory],
    ...['-sourcepath', sourcePaths.join(path.delimiter)],
    path.join(__dirname, 'SocketHost.java'),
  ], { stdio: 'pipe' });

  const hostsOption = `-Djdk.net.hosts.file=${path.join(__dirname, 'hosts')}`;
  const child = spawn('java', [hostsOption, '-cp', classDirectory, 'SocketHost'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  // As in React Native, each event is a task of its own.
  createInterface(child.stdout).on('line', (line) =>
    setImmediate(() => DeviceEventEmitter.emit(...(JSON.parse(line) as [string, unknown]))),
  );
  javaProcess = child;
});

afterAll(async () => {
  javaProcess.stdin?.end();
  if (javaProcess.exitCode === null) await once(javaProcess, 'close');
  rmSync(classDirectory, { recursive: true });
});
