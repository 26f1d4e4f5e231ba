import type {
  NavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { QueueId } from './lib/bullmq/layout';
import type { ByteString } from './lib/bytes/byteString';
import type { Endpoint } from './lib/connection/Connector';
import type { PatternRules } from './lib/patterns/PatternRules';
import type { ServerLocation } from './lib/server/ServerLocation';

/** The keys that a screen opens on. */
export interface KeySourceParams {
  /** As it would be typed. */
  pattern: string;
  /** Narrows the pattern to a row of an analysis: see `ScanFilter`. */
  rules?: PatternRules;
}

// React Navigation needs type aliases here: an interface has no index signature.

/** What the drawer and the section bar open, through `useOpenSection`. */
export type SectionParams = {
  Connections: undefined;
  Keys: Partial<KeySourceParams> | undefined;
  Cli: undefined;
  PubSub: undefined;
  /** With a `tab`, the pattern is counted at once. */
  Bulk:
    | (Partial<KeySourceParams> & { tab?: 'delete' | 'ttl'; commands?: string })
    | undefined;
  /** `keys` is a selection, instead of a pattern. */
  Transfer: (Partial<KeySourceParams> & { keys?: ByteString[] }) | undefined;
  Analysis: undefined;
  Queues: undefined;
  Server: ServerLocation | undefined;
  Settings: undefined;
};

/** The sections, and the screens that are pushed over them. */
type StackParams = {
  Sections: NavigatorScreenParams<SectionParams> | undefined;
  /** A URL may hold a password, so the editor reads it from the clipboard itself. */
  ConnectionEditor:
    { connectionId?: string; shouldPasteUrl?: boolean } | undefined;
  ImportConnections: undefined;
  KeyDetail: { keyName: ByteString; keyType?: string };
  Value: { title: string; bytes: ByteString; totalByteCount?: number };
  Watch: { keyName: ByteString; keyType?: string };
  ValueSearch: KeySourceParams;
  ConsumerGroup: { keyName: ByteString; groupName: ByteString };
  StreamFollow: { keyName: ByteString };
  /** `shouldStart` is for a control that has already said what a recording costs. */
  Record: { node?: Endpoint; keyName?: ByteString; shouldStart?: boolean };
  Queue: { queue: QueueId };
  QueueJob: { queue: QueueId; jobId: ByteString };
  NewKey: undefined;
  Changes: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export const Stack = createStackNavigator<StackParams>();

type StackType = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types `useNavigation`
  interface RootNavigator extends StackType {}
}

export type RouteParams = SectionParams & Omit<StackParams, 'Sections'>;
export type RouteName = keyof RouteParams;
export type SectionName = keyof SectionParams;

export interface SectionOptions {
  isSectionBarHidden?: boolean;
}

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<RouteParams, Name>;
  navigation: NavigationProp<StackParams & Pick<RouteParams, Name>, Name>;
}
