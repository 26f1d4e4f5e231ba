import { useState } from 'react';
import { useServerQuery } from '../../../hooks/useServerQuery';
import type { ByteString } from '../../../lib/bytes/byteString';
import type { JsonPath } from '../../../lib/json/jsonPath';
import { type JsonEntry, listLevelGuards } from '../../../lib/values/jsonLevel';
import type { JsonGuard } from '../../../lib/values/jsonPathEdit';
import { jsonLevelQuery } from '../../../store/queries/valueQueries';

interface Position {
  path: JsonPath;
  /** The index of the page's first child. */
  offset: number;
  /** Identify the array elements above `path`, as they were when the user passed them. */
  guards: JsonGuard[];
  parent?: Position;
  parentLength: number;
}

const ROOT: Position = { path: [], offset: 0, guards: [], parentLength: 0 };

/** One level of a JSON document at a time. */
export function useJsonBrowser(key: ByteString) {
  const [position, setPosition] = useState(ROOT);
  const { path, offset, parent } = position;
  const query = useServerQuery(jsonLevelQuery, { key, path, offset });
  const level = query.data;
  const length = level?.length ?? 0;
  const guards = level
    ? [...position.guards, ...listLevelGuards(level, position.parentLength)]
    : position.guards;

  return {
    ...query,
    path,
    offset,
    guards,
    /** The guards of an edit of `entry`, which is the level or one of its children. */
    listEntryGuards: (entry: JsonEntry) => [
      ...guards,
      ...listLevelGuards({ ...entry, children: [] }, length),
    ],
    openPath: (childPath: JsonPath) =>
      setPosition({
        path: childPath,
        offset: 0,
        guards,
        parent: position,
        parentLength: length,
      }),
    openParent: parent && (() => setPosition(parent)),
    setOffset: (nextOffset: number) =>
      setPosition({ ...position, offset: nextOffset }),
  };
}

export type JsonBrowserState = ReturnType<typeof useJsonBrowser>;
