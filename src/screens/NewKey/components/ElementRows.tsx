import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CARD_PADDING,
  IconButton,
  ListRow,
  RowGroup,
  SectionLabel,
  Text,
  TextField,
} from '../../../components/ui';
import { BytesField } from '../../../components/value/BytesField';
import type { CollectionType } from '../../../lib/values/Collection';
import { hasMembers } from '../../../lib/values/keyTypes';
import { spacing, useLayout } from '../../../theme';
import {
  createRow,
  type ElementRow,
  hasRowInput,
  listUsedRows,
  type RowErrors,
  validateRows,
} from '../newKeyForm';

/** A field's label and the gap below it, at the default text size. */
const LABEL_HEIGHT = 22;

interface ElementRowsProps {
  type: CollectionType;
  rows: ElementRow[];
  onChange: (rows: ElementRow[]) => void;
  showsErrors: boolean;
}

export function ElementRows({
  type,
  rows,
  onChange,
  showsErrors,
}: ElementRowsProps) {
  const { t } = useTranslation('value');
  const errors = showsErrors ? validateRows(type, rows) : [];
  const replaceRow = (row: ElementRow) =>
    onChange(rows.map((other) => (other.id === row.id ? row : other)));
  const removeRow = (row: ElementRow) =>
    onChange(rows.filter((other) => other !== row));

  return (
    <>
      <SectionLabel title={t(`newKey.sections.${type}`)} />
      <RowGroup>
        {rows.map((row, index) => (
          <ElementInputs
            key={row.id}
            type={type}
            row={row}
            number={index + 1}
            errors={errors[index]}
            onChange={replaceRow}
            onRemove={rows.length > 1 ? () => removeRow(row) : undefined}
          />
        ))}
        <ListRow
          icon={Plus}
          color="accentText"
          title={t(`newKey.addRow.${type}`)}
          onPress={() => onChange([...rows, createRow()])}
        />
      </RowGroup>
      {listUsedRows(type, rows).length < rows.length && (
        <Text variant="caption" color="secondaryText">
          {t('newKey.blankRowsHint')}
        </Text>
      )}
    </>
  );
}

interface ElementInputsProps {
  type: CollectionType;
  row: ElementRow;
  number: number;
  errors: RowErrors | undefined;
  onChange: (row: ElementRow) => void;
  onRemove?: () => void;
}

function ElementInputs({
  type,
  row,
  number,
  errors,
  onChange,
  onRemove,
}: ElementInputsProps) {
  const { t } = useTranslation('value');
  const { fontScale, isWide, isLargeText } = useLayout();
  const isSideBySide = isWide && !isLargeText;
  const containerStyle = isSideBySide && styles.column;

  function getLabel(input: 'field' | 'value' | 'member' | 'score'): string {
    const label = t(`newKey.inputs.${input}`);
    return number === 1 ? label : t('newKey.numberedInput', { label, number });
  }

  return (
    <View style={styles.row}>
      <View style={[styles.inputs, isSideBySide && styles.columns]}>
        {hasRowInput(type, 'field') && (
          <BytesField
            label={getLabel('field')}
            value={row.field}
            error={errors?.field}
            containerStyle={containerStyle}
            onChange={(field) => onChange({ ...row, field })}
          />
        )}
        <BytesField
          label={getLabel(hasMembers(type) ? 'member' : 'value')}
          value={row.value}
          error={errors?.value}
          containerStyle={containerStyle}
          onChange={(value) => onChange({ ...row, value })}
        />
        {hasRowInput(type, 'score') && (
          <TextField
            label={getLabel('score')}
            value={row.score}
            error={errors?.score}
            containerStyle={containerStyle}
            onChangeText={(score) => onChange({ ...row, score })}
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
          style={[styles.remove, { marginTop: LABEL_HEIGHT * fontScale }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, padding: CARD_PADDING },
  inputs: { flex: 1, gap: spacing.sm },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  remove: { marginRight: -spacing.sm },
});
