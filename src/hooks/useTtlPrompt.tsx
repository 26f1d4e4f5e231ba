import {
  type TtlPromptOptions,
  TtlSheet,
} from '../components/keyDetail/TtlSheet';
import { useSheet } from '../components/ui';
import type { TtlSeconds } from '../lib/keys/ttl';

/** Returns a function that asks for a TTL. It resolves to undefined if the sheet is dismissed. */
export function useTtlPrompt() {
  const showSheet = useSheet();
  return (options: TtlPromptOptions = {}) =>
    showSheet<TtlSeconds | undefined>((close) => (
      <TtlSheet {...options} onClose={close} />
    ));
}
