import type { NodeQuery } from './components/QuerySection';

/** Lets the queries of one tab refresh and be shared as one. The first tells whether they are refreshing. */
export function combineQueries(
  ...queries: [
    NodeQuery<unknown> & { isRefreshing: boolean },
    ...NodeQuery<unknown>[],
  ]
) {
  return {
    data: queries.find(({ data }) => data !== undefined)?.data,
    isRefreshing: queries[0].isRefreshing,
    reload: async () => {
      await Promise.all(queries.map(({ reload }) => reload()));
    },
  };
}
