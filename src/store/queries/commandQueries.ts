import { fetchArgumentDocs } from '../../lib/cli/argumentHint';
import {
  type CommandCatalog,
  fetchCommandCatalog,
} from '../../lib/cli/commandCatalog';
import type { Session } from '../../lib/connection/Session';
import type { AppThunk } from '../AppThunk';
import { defineQuery } from './defineQuery';

export const commandCatalogQuery = defineQuery('commandCatalog', {
  fetch: ({ session }, _params: null) => fetchCommandCatalog(session),
  dependsOn: 'constant',
});

export const argumentDocsQuery = defineQuery('argumentDocs', {
  fetch: ({ session }, docName: string) => fetchArgumentDocs(session, docName),
  dependsOn: 'constant',
});

/** Waits for the catalog, and fetches it unless it is cached. Rejects with an ErrorInfo. */
export function loadCommandCatalog(
  session: Session,
): AppThunk<Promise<CommandCatalog>> {
  return (dispatch) => {
    const argument = { sessionId: session.id, params: null };
    const request = dispatch(commandCatalogQuery.endpoint.initiate(argument));
    return request.unwrap().finally(() => request.unsubscribe());
  };
}
