import { createConnector } from '../../lib/tunnel/createConnector';
import { createCredentialParser } from '../../lib/tunnel/createCredentialParser';
import type { DeviceServices } from '../DeviceServices';
import { BlurView } from './BlurView';
import { clipboard } from './clipboard';
import { createFileService } from './fileService';
import { triggerHaptic } from './haptics';
import { keepAwake } from './keepAwake';
import { authenticateUser, secretStore } from './keychain';
import { createMmkvStorage } from './mmkvStorage';
import { nativeSockets } from './nativeSockets';
import { createNetworkMonitor } from './networkMonitor';
import { runWithNetworkAccess } from './runWithNetworkAccess';
import { shareText } from './shareText';
import { StyledTextInput } from './StyledTextInput';

/** ssh2, quick-crypto and readable-stream are evaluated on the first call. */
const loadCryptography = () => import('./nativeCryptography');

export function createNativeServices(): DeviceServices {
  const files = createFileService();
  return {
    createConnector: (options) => ({
      ...createConnector(options, {
        sockets: nativeSockets,
        loadSsh: loadCryptography,
      }),
      // Through a tunnel, the phone connects to the SSH server only.
      runWithNetworkAccess: (endpoint, attempt) =>
        runWithNetworkAccess(options.ssh ?? endpoint, attempt),
    }),
    credentialParser: createCredentialParser(loadCryptography),
    secretStore,
    storage: createMmkvStorage(),
    networkMonitor: createNetworkMonitor(),
    shareText: (content) => shareText(content, files),
    files,
    clipboard,
    triggerHaptic,
    keepAwake,
    authenticateUser,
    BlurView,
    StyledTextInput,
  };
}
