import { type CommandCatalog, EMPTY_CATALOG } from '../lib/cli/commandCatalog';
import { commandCatalogQuery } from '../store/queries/commandQueries';
import { useServerQuery } from './useServerQuery';

/** Empty until the catalog arrives. Commands still run meanwhile: an unknown one counts as a write. */
export function useCommandCatalog(): CommandCatalog {
  return useServerQuery(commandCatalogQuery, null).data ?? EMPTY_CATALOG;
}
