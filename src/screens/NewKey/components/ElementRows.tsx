import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CARD_PADDING,
  FormTextField,
  IconButton,
  ListRow,
  RowGroup,
  SectionLabel,
} from '../../../components/ui';
import { FormBytesField } from '../../../components/value/BytesField';
import { spacing } from '../../../theme';
import {
  type CollectionType,
  createRow,
  type ElementRow,
  hasFieldNames,
  type NewKeyValues,
} from '../newKeyForm';

interface ElementRowsProps {
  type: CollectionType;
  rows: ElementRow[];
}

export function ElementRows({ type, rows }: ElementRowsProps) {
  const { t } = useTranslation('value');
  const form = useForm<NewKeyValues>();
  const removeRow = (row: ElementRow) =>
    form.change(
      'rows',
      rows.filter((other) => other !== row),
    );

  return (
    <>
      <SectionLabel title={t(`newKey.sections.${type}`)} />
      <RowGroup>
        {rows.map((row, index) => (
          <ElementInputs
            // Form fields are registered by index, so a row that moves starts afresh.
            key={`${row.id}:${index}`}
            type={type}
            index={index}
            onRemove={rows.length > 1 ? () => removeRow(row) : undefined}
          />
        ))}
        <ListRow
          icon={Plus}
          color="accentText"
          title={t(`newKey.addRow.${type}`)}
          onPress={() => form.change('rows', [...rows, createRow()])}
        />
      </RowGroup>
    </>
  );
}

interface ElementInputsProps {
  type: CollectionType;
  index: number;
  onRemove?: () => void;
}

function ElementInputs({ type, index, onRemove }: ElementInputsProps) {
  const { t } = useTranslation('value');
  const number = index + 1;
  const isMember = type === 'set' || type === 'zset';

  function getLabel(input: 'field' | 'value' | 'member' | 'score'): string {
    const label = t(`newKey.inputs.${input}`);
    return index === 0 ? label : t('newKey.numberedInput', { label, number });
  }

  return (
    <View style={styles.row}>
      <View style={styles.inputs}>
        {hasFieldNames(type) && (
          <FormBytesField
            name={`rows[${index}].field`}
            label={getLabel('field')}
          />
        )}
        <FormBytesField
          name={`rows[${index}].value`}
          label={getLabel(isMember ? 'member' : 'value')}
        />
        {type === 'zset' && (
          <FormTextField
            name={`rows[${index}].score`}
            label={getLabel('score')}
            keyboardType="numbers-and-punctuation"
            isData
          />
        )}
      </View>
      {onRemove && (
        <IconButton
          icon={Trash}
          size={18}
          color="secondaryText"
          label={t('newKey.removeRow', { number })}
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, padding: CARD_PADDING },
  inputs: { flex: 1, gap: spacing.sm },
  // Level with the first input, below its label.
  remove: { marginTop: 22, marginRight: -spacing.sm },
});
