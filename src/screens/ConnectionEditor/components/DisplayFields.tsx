import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConnectionAvatar } from '../../../components/connections/ConnectionAvatar';
import { ConnectionField } from '../../../components/connections/ConnectionField';
import { useFormValues } from '../../../components/connections/ConnectionForm';
import { Card, Text, Touchable } from '../../../components/ui';
import { CONNECTION_COLORS } from '../../../lib/connection/Connection';
import {
  type ConnectionFormValues,
  getConnectionName,
} from '../../../lib/connectionList/connectionForm';
import { createStyles, radius, useLayout } from '../../../theme';

function ColorPicker() {
  const { t } = useTranslation('connections');
  const styles = useStyles();
  const { isWide } = useLayout();
  const form = useForm<ConnectionFormValues>();
  const values = useFormValues();
  const name = getConnectionName(values) || t('editor.newTitle');

  return (
    <View style={styles.field}>
      <Text variant="caption" color="secondaryText">
        {t('fields.color')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('fields.color')}
        style={styles.grid}
      >
        {CONNECTION_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`colors.${color}`)}
            aria-checked={color === values.color}
            feedback="opacity"
            onPress={() => form.change('color', color)}
            style={[styles.cell, isWide && styles.wideCell]}
          >
            <View
              style={[styles.ring, color === values.color && styles.selected]}
            >
              <ConnectionAvatar connection={{ name, color }} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** How the app shows the connection and its keys. */
export function DisplayFields() {
  const { t } = useTranslation('connections');
  return (
    <Card>
      <ColorPicker />
      <ConnectionField
        name="separators"
        isData
        placeholder={t('editor.separatorsPlaceholder')}
        hint={t('editor.separatorsHint')}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  cell: { width: '20%', alignItems: 'center' },
  wideCell: { width: '10%' },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.text },
}));
