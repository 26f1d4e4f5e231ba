import type { ComponentType, Ref } from 'react';
import type {
  StyleProp,
  TextInputInstance,
  TextInputProps,
  ViewStyle,
} from 'react-native';
import type {
  Connector,
  ConnectorOptions,
  CredentialParser,
} from '../lib/connection/Connector';
import type { SecretStore } from '../lib/connection/SecretStore';
import type { Unsubscribe } from '../lib/Emitter';
import type { FileService } from '../lib/files/LocalFile';
import type { KeyValueStorage } from '../lib/storage/KeyValueStorage';

export interface NetworkMonitor {
  /** Calls `listener` with the current state once it is known, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

/** `unavailable` means that the device has neither biometrics nor a passcode. */
export type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export type HapticKind = 'success' | 'failure' | 'selection';

export interface BlurViewProps {
  colorScheme: 'light' | 'dark';
  style?: StyleProp<ViewStyle>;
}

/** `children`, if given, are `value` as nested `Text` elements. */
export interface StyledTextInputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  value: string;
}

/** Everything that differs by device. Each entry point passes its own to `<App>`. */
export interface DeviceServices {
  createConnector: (options: ConnectorOptions) => Connector;
  credentialParser: CredentialParser;
  secretStore: SecretStore;
  storage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  /** Opens the share sheet. Resolves when it closes, also if the user cancels. */
  shareText: (content: { title: string; text: string }) => Promise<void>;
  files: FileService;
  clipboard: Clipboard;
  triggerHaptic: (kind: HapticKind) => void;
  /** Keeps the screen on until every caller has called the returned function. */
  keepAwake: () => () => void;
  /** Asks for the device's biometrics or passcode. */
  authenticateUser: (prompt: string) => Promise<AuthenticationResult>;
  /** Blurs whatever lies behind it. */
  BlurView: ComponentType<BlurViewProps>;
  StyledTextInput: ComponentType<StyledTextInputProps>;
}
