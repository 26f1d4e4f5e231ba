import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConnectionField } from '../../../components/connections/ConnectionField';
import { useFormValues } from '../../../components/connections/ConnectionForm';
import { Card, dataInputProps } from '../../../components/ui';
import { isProductionGroup } from '../../../lib/connection/Connection';
import { getConnectionName } from '../../../lib/connectionList/connectionForm';
import { spacing, useLayout } from '../../../theme';
import { FieldRow } from './FieldRow';
import { GroupSuggestions } from './GroupSuggestions';
import { ProductionNote } from './ProductionNote';

/** `expandHosts` moves the parts of a URL in the host field to their own fields. */
export function ServerFields({ expandHosts }: { expandHosts: () => void }) {
  const { t } = useTranslation('connections');
  const { isCompact } = useLayout();
  const values = useFormValues();

  const handleHostChange = (text: string) => {
    // A typed URL is incomplete until the field is left.
    const isPasted = Math.abs(text.length - values.host.length) > 1;
    if (isPasted) expandHosts();
  };

  return (
    <Card>
      <View style={isCompact ? styles.column : styles.row}>
        <ConnectionField
          name="name"
          placeholder={getConnectionName(values) || t('editor.optional')}
          containerStyle={!isCompact && styles.name}
        />
        <ConnectionField
          name="group"
          {...dataInputProps}
          placeholder={t('editor.optional')}
          containerStyle={!isCompact && styles.group}
        />
      </View>
      <GroupSuggestions />
      {isProductionGroup(values.group) && <ProductionNote />}
      {!values.sentinelEnabled && (
        <FieldRow numberFieldName="port">
          <ConnectionField
            name="host"
            isData
            inputMode="url"
            placeholder={t('editor.hostPlaceholder')}
            onChangeText={handleHostChange}
            onBlur={expandHosts}
          />
        </FieldRow>
      )}
      <FieldRow numberFieldName="dbIndex">
        <ConnectionField
          name="username"
          {...dataInputProps}
          placeholder={t('editor.optional')}
        />
      </FieldRow>
      <ConnectionField
        name="password"
        isSecret
        placeholder={t('editor.optional')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  column: { gap: spacing.md },
  name: { flex: 3 },
  group: { flex: 2 },
});
