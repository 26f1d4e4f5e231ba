import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ByteString } from '../../lib/bytes/byteString';
import { findParseError } from '../../lib/describeError';
import { parseMaxLength, type TrimRule } from '../../lib/streams/trim';
import { ProgressRow } from '../queues/ProgressRow';
import { SegmentedControl, TextField } from '../ui';
import { FormSheet } from './FormSheet';
import { PositionField, tryParsePosition } from './PositionField';
import { useTrim } from './useTrim';

const MODES = ['length', 'age'] as const;

interface TrimSheetProps {
  keyName: ByteString;
  onClose: () => void;
}

export function TrimSheet({ keyName, onClose }: TrimSheetProps) {
  const { t } = useTranslation('streams');
  const [mode, setMode] = useState<(typeof MODES)[number]>('length');
  const [lengthText, setLengthText] = useState('');
  const [ageText, setAgeText] = useState('');
  const trim = useTrim(keyName, onClose);
  const lengthError = findParseError(() => parseMaxLength(lengthText));

  const getRule = (): TrimRule | undefined => {
    if (mode === 'length') {
      return lengthError
        ? undefined
        : { maxLength: parseMaxLength(lengthText) };
    }
    const olderThan = tryParsePosition(ageText);
    return olderThan && { olderThan };
  };
  const rule = getRule();
  const submitRule = () => rule && trim.startTrim(rule);

  return (
    <FormSheet
      icon={Scissors}
      title={t('trim.title')}
      message={t('trim.message')}
      submitLabel={t('continue')}
      canSubmit={rule !== undefined}
      isPending={trim.countedCount !== undefined}
      isWriting={trim.isWriting}
      error={trim.error}
      onSubmit={submitRule}
      onCancel={onClose}
    >
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`trim.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'length' ? (
        <TextField
          isData
          label={t('trim.maxLength')}
          inputMode="numeric"
          value={lengthText}
          error={lengthText === '' ? undefined : lengthError}
          onChangeText={setLengthText}
          onSubmit={submitRule}
        />
      ) : (
        <PositionField
          label={t('trim.olderThan')}
          value={ageText}
          onChangeText={setAgeText}
          onSubmit={submitRule}
        />
      )}
      {!!trim.countedCount && (
        <ProgressRow
          title={t('trim.counting')}
          detail={t('trim.counted', { count: trim.countedCount })}
          stopLabel={t('trim.stop')}
          onStop={trim.stopCounting}
        />
      )}
    </FormSheet>
  );
}
