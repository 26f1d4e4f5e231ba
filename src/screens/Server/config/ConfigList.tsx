import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, Text, useSheet } from '../../../components/ui';
import type { Endpoint } from '../../../lib/connection/Connector';
import {
  type ConfigParameter,
  searchConfiguration,
} from '../../../lib/server/configuration';
import { describeParameterValue } from '../../../lib/server/parameterUnits';
import { ConfigSheet } from './ConfigSheet';
import { EntryList } from '../components/EntryList';

interface ConfigListProps {
  parameters: readonly ConfigParameter[];
  endpoint: Endpoint;
  initialQuery?: string;
  reload: () => Promise<void>;
}

export function ConfigList({
  parameters,
  endpoint,
  initialQuery = '',
  reload,
}: ConfigListProps) {
  const { t } = useTranslation('config');
  const showSheet = useSheet();
  const [query, setQuery] = useState(initialQuery);
  const matches = useMemo(
    () => searchConfiguration(parameters, query),
    [parameters, query],
  );

  const renderParameter = (parameter: ConfigParameter) => {
    const { name, displayValue } = parameter;
    const readableValue = describeParameterValue(name, displayValue);
    const valueText = readableValue ?? (displayValue || t('emptyValue'));
    return (
      <ListRow
        aria-label={name}
        accessibilityHint={valueText}
        title={<Text variant="data">{name}</Text>}
        subtitle={
          <Text
            variant="dataSmall"
            color={(readableValue ?? displayValue) ? 'hash' : 'secondaryText'}
            numberOfLines={3}
          >
            {valueText}
          </Text>
        }
        hasChevron
        onPress={() =>
          showSheet((close) => (
            <ConfigSheet
              parameter={parameter}
              endpoint={endpoint}
              onClose={() => close(undefined)}
            />
          ))
        }
      />
    );
  };

  const counts = { count: matches.length, totalCount: parameters.length };
  const isFiltered = counts.count < counts.totalCount;
  return (
    <EntryList
      entries={matches}
      getKey={(parameter) => parameter.name}
      renderEntry={renderParameter}
      getSection={({ isCommon }) => t(isCommon ? 'common' : 'others')}
      caption={t(isFiltered ? 'matchCount' : 'count', counts)}
      search={{
        label: t('search'),
        query,
        onChange: setQuery,
        noMatchesMessage: t('noMatches'),
      }}
      emptyState={
        <EmptyState
          isInline
          icon={SlidersHorizontal}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      }
      reload={reload}
    />
  );
}
