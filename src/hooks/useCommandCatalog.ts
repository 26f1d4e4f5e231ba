import { useCallback } from 'react';
import {
  type CommandCatalog,
  EMPTY_CATALOG,
  loadCommandCatalog,
} from '../lib/cli/commandCatalog';
import { useServerQuery } from './useServerQuery';
import { useSession } from './useSession';

/** Empty until the catalog arrives. Commands still run meanwhile: an unknown one counts as a write. */
export function useCommandCatalog(): CommandCatalog {
  const session = useSession();
  const { data = EMPTY_CATALOG } = useServerQuery(
    useCallback(() => loadCommandCatalog(session), [session]),
  );
  return data;
}
