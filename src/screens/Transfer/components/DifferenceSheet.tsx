import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  ListRow,
  markCode,
  Notice,
  RowGroup,
  SheetLayout,
  Spinner,
  Text,
} from '../../../components/ui';
import { ValueChange } from '../../../components/value/ValueChange';
import { ChangeTarget } from '../../../components/write/ChangeTarget';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { formatCount, formatTtl } from '../../../lib/format';
import { TTL_OF_PERSISTENT_KEY } from '../../../lib/keys/ttl';
import type {
  KeyVersion,
  KeyVersions,
} from '../../../lib/transfer/fetchKeyVersions';
import { hasSameExpiry } from '../../../lib/transfer/KeyOutline';
import { KEY_TYPES } from '../../../lib/values/keyTypes';
import type { Destination } from '../../../store/transferSlice';

const FACT_NAMES = ['type', 'ttl', 'expiringFields'] as const;

function describeFacts({ type, expiresAt, expiringFieldCount }: KeyVersion) {
  return {
    type: KEY_TYPES[type].name,
    ttl: formatTtl(
      expiresAt ? (expiresAt - Date.now()) / 1000 : TTL_OF_PERSISTENT_KEY,
    ),
    expiringFields: formatCount(expiringFieldCount),
  };
}

function VersionChange({ current, stored }: Required<KeyVersions>) {
  const { t } = useTranslation('transfer');
  const before = describeFacts(current);
  const after = describeFacts(stored);
  const factNames = FACT_NAMES.filter((name) =>
    name === 'ttl'
      ? !hasSameExpiry(current, stored)
      : before[name] !== after[name],
  );

  return (
    <>
      {factNames.length > 0 && (
        <RowGroup>
          {factNames.map((name) => (
            <ListRow
              key={name}
              title={t(`difference.${name}`)}
              figures={
                <Text color="secondaryText">
                  {t('summary.text', {
                    before: before[name],
                    after: after[name],
                  })}
                </Text>
              }
            />
          ))}
        </RowGroup>
      )}
      {current.value === stored.value ? (
        <Text color="secondaryText">{t('difference.sameValue')}</Text>
      ) : (
        <ValueChange before={current.value} after={stored.value} />
      )}
    </>
  );
}

interface DifferenceSheetProps {
  name: ByteString;
  destination: Destination;
  fetchVersions: () => Promise<KeyVersions>;
  onClose: () => void;
}

/** How replacing one key would change it. */
export function DifferenceSheet({
  name,
  destination,
  fetchVersions,
  onClose,
}: DifferenceSheetProps) {
  const { t } = useTranslation(['transfer', 'common']);
  const [versions, setVersions] = useState<KeyVersions>();
  const { run, error } = useAsyncAction(async () =>
    setVersions(await fetchVersions()),
  );
  useEffect(() => void run(), [run]);
  const { current, stored } = versions ?? {};

  return (
    <SheetLayout
      title={t('difference.title')}
      message={markCode(formatName(name))}
      buttons={
        <Button
          variant="secondary"
          label={t('common:close')}
          onPress={onClose}
        />
      }
    >
      <ChangeTarget change={destination} />
      {error?.code === 'transfer.tooLargeToShow' ? (
        <Notice message={t('errors.tooLargeToShow', { ...error.params })} />
      ) : (
        error && <ErrorNotice error={error} onRetry={() => run()} />
      )}
      {!versions && !error && <Spinner />}
      {versions && !current && <Notice message={t('difference.gone')} />}
      {current && stored && <VersionChange current={current} stored={stored} />}
    </SheetLayout>
  );
}
