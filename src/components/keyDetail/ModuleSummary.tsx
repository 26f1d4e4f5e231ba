import { useTranslation } from 'react-i18next';
import { useRefreshOnChange } from '../../hooks/useRefreshOnChange';
import { useServerQuery } from '../../hooks/useServerQuery';
import type { ByteString } from '../../lib/bytes/byteString';
import type { KeyMetadata } from '../../lib/keys/keySnapshot';
import { findModuleType } from '../../lib/values/moduleSummary';
import { moduleSummaryQuery } from '../../store/queries/valueQueries';
import { ListRow, RowGroup, SectionLabel, SkeletonRows, Text } from '../ui';
import { KeyErrorState, ModuleTypeState } from './KeyStates';

interface ModuleSummaryProps {
  keyName: ByteString;
  /** Replaced by each refresh of the key. */
  metadata: KeyMetadata;
}

/** The server's own summary of a key whose type belongs to a module. */
export function ModuleSummary({ keyName, metadata }: ModuleSummaryProps) {
  const { t } = useTranslation('value');
  const moduleType = findModuleType(metadata.type);
  const { data, error, refresh, reload } = useServerQuery(
    moduleSummaryQuery,
    moduleType && { key: keyName, command: moduleType.command },
  );
  useRefreshOnChange(metadata, refresh);

  if (!moduleType) return <ModuleTypeState type={metadata.type} />;
  if (error) return <KeyErrorState error={error} isInline onRetry={reload} />;
  if (!data) return <SkeletonRows rowCount={6} />;
  return (
    <>
      <SectionLabel
        title={t(`modules.${moduleType.kind}`)}
        trailing={
          <Text variant="dataSmall" color="secondaryText">
            {moduleType.command}
          </Text>
        }
      />
      <RowGroup>
        {data.map(({ name, value }, index) => (
          <ListRow
            key={index}
            title={<Text color="secondaryText">{name}</Text>}
            trailing={
              <Text variant="data" align="right" style={{ maxWidth: '55%' }}>
                {value || '–'}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
