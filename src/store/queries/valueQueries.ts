import type { ByteString } from '../../lib/bytes/byteString';
import type { JsonPath } from '../../lib/json/jsonPath';
import { fetchJsonLevel } from '../../lib/values/jsonLevel';
import {
  fetchModuleSummary,
  type ModuleType,
} from '../../lib/values/moduleSummary';
import { defineQuery } from './defineQuery';

export const jsonLevelQuery = defineQuery('jsonLevel', {
  fetch: (
    { session },
    { key, path, offset }: { key: ByteString; path: JsonPath; offset: number },
    signal,
  ) =>
    fetchJsonLevel(session.createReader(signal).forKey(key), key, path, offset),
  dependsOn: ({ key }) => [key],
});

export const moduleSummaryQuery = defineQuery('moduleSummary', {
  fetch: (
    { session },
    { key, command }: { key: ByteString; command: ModuleType['command'] },
    signal,
  ) =>
    fetchModuleSummary(session.createReader(signal).forKey(key), key, command),
  dependsOn: ({ key }) => [key],
});
