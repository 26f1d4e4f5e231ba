import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SheetLayout, TextField } from '../../../components/ui';
import type { CloseSheet } from '../../../contexts/SheetContext';
import { useUnsavedChanges } from '../../../hooks/useUnsavedChanges';
import { DEFAULT_SETTINGS } from '../../../store/settingsSlice';
import { LIMIT_RANGES, type LimitName, parseLimit } from '../limits';

interface LimitSheetProps {
  name: LimitName;
  initialValue: number;
  close: CloseSheet<number>;
}

export function LimitSheet({ name, initialValue, close }: LimitSheetProps) {
  const { t } = useTranslation(['settings', 'common']);
  const [text, setText] = useState(String(initialValue));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const value = parseLimit(name, text);
  const range = LIMIT_RANGES[name];
  useUnsavedChanges(value !== initialValue);

  const submitLimit = () => {
    setWasSubmitted(true);
    if (value !== undefined) close(value);
  };

  return (
    <SheetLayout
      title={t(`limits.${name}.label`)}
      message={t(`limits.${name}.description`)}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={() => close()}
          />
          <Button label={t('common:save')} onPress={submitLimit} />
        </>
      }
    >
      <TextField
        isData
        isLabelHidden
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={t(`limits.${name}.label`)}
        value={text}
        hint={t('limits.hint', {
          ...range,
          defaultLimit: DEFAULT_SETTINGS[name],
        })}
        error={
          wasSubmitted && value === undefined
            ? t('limits.invalid', range)
            : undefined
        }
        onChangeText={setText}
        onSubmit={submitLimit}
      />
    </SheetLayout>
  );
}
