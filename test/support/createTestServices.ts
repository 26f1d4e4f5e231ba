import { TrafficRecorder } from '../../dev/server/TrafficRecorder';
import { nodeCredentialParser } from '../../dev/transport/nodeCredentialParser';
import type {
  DeviceServices,
  HapticKind,
} from '../../src/services/DeviceServices';
import { FakeFileService } from '../fakes/FakeFileService';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { MemorySecretStore } from '../fakes/MemorySecretStore';
import { MemoryStorage } from '../fakes/MemoryStorage';

/** Returns DeviceServices on real sockets and in-memory fakes, and a handle to each fake. */
export function createTestServices(overrides: Partial<DeviceServices> = {}) {
  const recorder = new TrafficRecorder(overrides.createConnector);
  const network = new FakeNetworkMonitor();
  const storage = new MemoryStorage();
  const secretStore = new MemorySecretStore();
  const shares: { title: string; text: string }[] = [];
  const clipboard = { text: '' };
  const files = new FakeFileService();
  const haptics: HapticKind[] = [];
  const keepAwakeRequests = new Set<symbol>();

  const services: DeviceServices = {
    credentialParser: nodeCredentialParser,
    secretStore,
    storage,
    networkMonitor: network,
    shareText: async (content) => void shares.push(content),
    clipboard: {
      getText: async () => clipboard.text,
      setText: (text) => void (clipboard.text = text),
    },
    files,
    triggerHaptic: (kind) => void haptics.push(kind),
    keepAwake() {
      const request = Symbol();
      keepAwakeRequests.add(request);
      return () => void keepAwakeRequests.delete(request);
    },
    authenticateUser: async () => 'success',
    BlurView: () => null,
    StyledTextInput: () => null,
    ...overrides,
    createConnector: recorder.createConnector,
  };
  return {
    services,
    recorder,
    network,
    storage,
    secretStore,
    shares,
    clipboard,
    files,
    haptics,
    isKeptAwake: () => keepAwakeRequests.size > 0,
  };
}
