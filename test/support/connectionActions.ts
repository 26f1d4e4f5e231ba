import { fireEvent, screen } from '@testing-library/react-native';
import type { Connection } from '../../src/lib/connection/Connection';
import type { KeyValueStorage } from '../../src/lib/storage/KeyValueStorage';
import { DocumentStore } from '../../src/lib/storage/DocumentStore';
import { CONNECTIONS_FORMAT } from '../../src/store/connectionsSlice';
import { TEST_CONNECTION_NAME } from './createConnectionSeed';
import { typeText } from './screenActions';

/** Finds a row of the Connections list, whose label starts with the name. */
export function findConnectionRow(name = TEST_CONNECTION_NAME) {
  return screen.findByRole('button', { name: new RegExp(`^${name}, `) });
}

export async function runRowAction(
  actionName: 'edit' | 'duplicate' | 'delete',
  name?: string,
): Promise<void> {
  await fireEvent(await findConnectionRow(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export async function toggleSwitch(name: string): Promise<void> {
  await fireEvent.press(await screen.findByRole('switch', { name }));
}

/** Types each text into the field that its key labels. */
export async function fillFields(textByLabel: Record<string, string | number>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await typeText(label, String(text));
  }
}

export function loadConnections(storage: KeyValueStorage): Connection[] {
  return new DocumentStore(storage).load(CONNECTIONS_FORMAT)?.items ?? [];
}
