import { t } from 'i18next';
import { markCode } from '../ui';

/** The `typedConfirmation` of a typed FLUSHDB or FLUSHALL command. */
export function createFlushConfirmation(
  connectionName: string,
  dbIndex: number,
) {
  return {
    acceptedTexts: [connectionName, String(dbIndex)],
    prompt: t('cli:confirm.typeName', {
      name: markCode(connectionName),
      dbIndex: markCode(String(dbIndex)),
    }),
  };
}
