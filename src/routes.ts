import {
  createStackNavigator,
  type StackScreenProps,
} from '@react-navigation/stack';
import type { ByteString } from './lib/bytes/byteString';
import type { ServerLocation } from './lib/server/ServerLocation';

// React Navigation needs a type alias here: an interface has no index signature.
export type RouteParams = {
  Connections: undefined;
  /** A URL may hold a password, so the editor reads it from the clipboard itself. */
  ConnectionEditor:
    { connectionId?: string; shouldPasteUrl?: boolean } | undefined;
  ImportConnections: undefined;
  Keys: { pattern?: string } | undefined;
  KeyDetail: { keyName: ByteString; keyType?: string };
  Value: { title: string; bytes: ByteString; totalByteCount?: number };
  NewKey: undefined;
  Cli: undefined;
  PubSub: undefined;
  Bulk: { pattern?: string; commands?: string } | undefined;
  Analysis: undefined;
  Server: ServerLocation | undefined;
  Changes: undefined;
  Settings: undefined;
  Licenses: undefined;
};

export const Stack = createStackNavigator<RouteParams>();

type StackType = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types `useNavigation`
  interface RootNavigator extends StackType {}
}

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = StackScreenProps<
  RouteParams,
  Name
>;

/** The routes that the drawer opens. They show the menu button instead of Back. */
const SECTION_NAMES = [
  'Connections',
  'Keys',
  'Cli',
  'PubSub',
  'Bulk',
  'Analysis',
  'Server',
  'Settings',
] as const satisfies RouteName[];

export type SectionName = (typeof SECTION_NAMES)[number];

export function isSectionName(routeName: string): routeName is SectionName {
  return SECTION_NAMES.some((sectionName) => sectionName === routeName);
}
