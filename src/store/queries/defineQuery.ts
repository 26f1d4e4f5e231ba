import type { ByteString } from '../../lib/bytes/byteString';
import { type ErrorInfo, toErrorInfo } from '../../lib/errors';
import type { StoreContext } from '../AppThunk';
import type { Workspace } from '../Workspace';
import { DroppedReads } from './DroppedReads';
import { createKeyTags, serverApi } from './serverApi';

/** How long an unused result of a `constant` query stays cached. */
const CONSTANT_CACHE_SECONDS = 600;

interface QueryOptions<Params, Data> {
  /** `signal` aborts once no screen uses the result. Pass it to `session.createReader`. */
  fetch: (
    workspace: Workspace,
    params: Params,
    signal: AbortSignal,
  ) => Promise<Data>;
  /** A smaller read that replaces `fetch` once that has dropped the socket. Without it, the query fails with `error`. */
  fetchFallback?: (
    workspace: Workspace,
    params: Params,
    signal: AbortSignal,
    error: ErrorInfo,
  ) => Promise<Data>;
  /**
   * The writes that outdate the result: any write to the `server`, or those to
   * the returned keys. A reconnect outdates all but a `constant` result.
   */
  dependsOn: 'server' | 'constant' | ((params: Params) => ByteString[]);
}

export interface QueryArgument<Params> {
  sessionId: string;
  /** Serializable, since it is part of the cache key. */
  params: Params;
}

/** Adds a read to `serverApi`. `name` must be unique. The result is frozen. */
export function defineQuery<Params, Data>(
  name: string,
  { fetch, fetchFallback, dependsOn }: QueryOptions<Params, Data>,
) {
  const isConstant = dependsOn === 'constant';
  const droppedReads = new DroppedReads();
  const { endpoints } = serverApi.injectEndpoints({
    // Fast Refresh evaluates a query's module again.
    overrideExisting: true,
    endpoints: (build) => ({
      [name]: build.query<Data, QueryArgument<Params>>({
        async queryFn(argument, { extra, signal }) {
          const { workspaces } = extra as StoreContext;
          const { sessionId, params } = argument;
          try {
            const workspace = workspaces.get(sessionId);
            const { data, error } = await droppedReads.runRead(argument, () =>
              fetch(workspace, params, signal),
            );
            if (error === undefined) return { data };
            if (fetchFallback === undefined) return { error };
            return {
              data: await fetchFallback(workspace, params, signal, error),
            };
          } catch (error) {
            return { error: toErrorInfo(error) };
          }
        },
        async onCacheEntryAdded(argument, { cacheEntryRemoved }) {
          await cacheEntryRemoved;
          droppedReads.allowRead(argument);
        },
        providesTags(_data, error, { sessionId: id, params }) {
          const connectTag = { type: 'Connect', id } as const;
          if (isConstant) return error ? [connectTag] : [];
          if (dependsOn === 'server') {
            return [connectTag, { type: 'AnyWrite', id }];
          }
          const keyTags = createKeyTags(id, dependsOn(params));
          return [connectTag, { type: 'AnyKey', id }, ...keyTags];
        },
        keepUnusedDataFor: isConstant ? CONSTANT_CACHE_SECONDS : 0,
        // An equal result still tells a screen to refresh what it loaded beyond it.
        structuralSharing: false,
      }),
    }),
  });
  const endpoint = endpoints[name];
  if (endpoint === undefined) throw new TypeError(`No endpoint named ${name}`);
  return { endpoint, isConstant, droppedReads };
}

export type ServerQuery<Params, Data> = ReturnType<
  typeof defineQuery<Params, Data>
>;
