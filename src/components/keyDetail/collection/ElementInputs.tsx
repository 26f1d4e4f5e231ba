import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { tryParseEditableText } from '../../../lib/bytes/escapedText';
import type { CollectionType } from '../../../lib/values/Collection';
import { hasMembers } from '../../../lib/values/keyTypes';
import { Button, SegmentedControl, TextField } from '../../ui';
import { BytesField } from '../../value/BytesField';
import { DecodedField, type DecodedFieldProps } from '../../value/DecodedField';
import { TtlField, validateTtl } from '../TtlField';
import { validateScore } from '../validateScore';
import type { ElementInputName } from './CollectionView';
import type { ElementFormValues } from './elementForm';
import { PairInputs } from './PairInputs';

interface ElementInputsProps {
  type: CollectionType;
  inputs: readonly ElementInputName[];
  values: ElementFormValues;
  onChange: (changes: Partial<ElementFormValues>) => void;
  /** Runs on Enter in the score and the TTL. In a value, Enter is a line break. */
  onSubmit?: () => unknown;
  /** Defined for a stored element, whose value may have a tree. */
  tree?: Pick<DecodedFieldProps, 'onSave' | 'onView'>;
}

export function ElementInputs({
  type,
  inputs,
  values,
  onChange,
  onSubmit,
  tree,
}: ElementInputsProps) {
  const { t } = useTranslation('collections');
  const [isTtlExpanded, setIsTtlExpanded] = useState(values.ttl !== '');
  const isMember = hasMembers(type);
  const valueField = (
    <BytesField
      label={t(isMember ? 'inputs.member' : 'inputs.value')}
      value={values.value}
      onChange={(value) => onChange({ value })}
      multiline
      inputStyle={styles.value}
    />
  );

  return (
    <>
      {inputs.includes('field') && (
        <BytesField
          label={t('inputs.field')}
          value={values.field}
          onChange={(field) => onChange({ field })}
        />
      )}
      {inputs.includes('value') &&
        (tree ? (
          <DecodedField {...tree} bytes={tryParseEditableText(values.value)}>
            {valueField}
          </DecodedField>
        ) : (
          valueField
        ))}
      {inputs.includes('score') && (
        <TextField
          label={t('inputs.score')}
          value={values.score}
          onChangeText={(score) => onChange({ score })}
          error={values.score === '' ? undefined : validateScore(values.score)}
          hint={t('inputs.scoreHint')}
          keyboardType="numbers-and-punctuation"
          onSubmit={onSubmit}
          isData
        />
      )}
      {inputs.includes('listEnd') && (
        <SegmentedControl
          options={[
            { value: 'left', label: t('inputs.pushLeft') },
            { value: 'right', label: t('inputs.pushRight') },
          ]}
          value={values.listEnd}
          onChange={(listEnd) => onChange({ listEnd })}
        />
      )}
      {inputs.includes('pairs') && (
        <PairInputs
          pairs={values.pairs}
          onChange={(pairs) => onChange({ pairs })}
        />
      )}
      {inputs.includes('ttl') && isTtlExpanded && (
        <TtlField
          label={t('inputs.ttl')}
          value={values.ttl}
          onChangeText={(ttl) => onChange({ ttl })}
          error={validateTtl(values.ttl)}
          onSubmit={onSubmit}
        />
      )}
      {inputs.includes('ttl') && !isTtlExpanded && (
        <Button
          label={t('inputs.addTtl')}
          icon={Timer}
          variant="link"
          style={styles.link}
          onPress={() => setIsTtlExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
  // A long value scrolls in its field, so that Save stays within reach.
  value: { minHeight: 68, maxHeight: 240 },
});
