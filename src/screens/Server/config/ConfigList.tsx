import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ListRow, Text, useSheet } from '../../../components/ui';
import type { Endpoint } from '../../../lib/connection/Connector';
import {
  type ConfigParameter,
  searchConfiguration,
} from '../../../lib/server/configuration';
import { describeParameterValue } from '../../../lib/server/parameterUnits';
import { spacing, useLayout } from '../../../theme';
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
  const { isWide } = useLayout();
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
        title={
          <View style={isWide && styles.columns}>
            <Text variant="data" style={isWide && styles.column}>
              {name}
            </Text>
            <Text
              variant="dataSmall"
              color={(readableValue ?? displayValue) ? 'hash' : 'secondaryText'}
              numberOfLines={3}
              style={isWide && styles.column}
            >
              {valueText}
            </Text>
          </View>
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

  return (
    <EntryList
      entries={matches}
      getKey={(parameter) => parameter.name}
      renderEntry={renderParameter}
      getSection={({ isCommon }) => t(isCommon ? 'common' : 'others')}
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

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
});
