import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TtlOptions } from '../../lib/bulk/TtlWriter';
import { Button, SheetLayout } from '../ui';
import { parseTtlForm, type TtlForm, TtlJobFields } from './TtlJobFields';

interface SelectionTtlSheetProps {
  keyCount: number;
  onClose: (options?: TtlOptions) => void;
}

export function SelectionTtlSheet({
  keyCount,
  onClose,
}: SelectionTtlSheetProps) {
  const { t } = useTranslation(['bulk', 'common']);
  const [form, setForm] = useState<TtlForm>({
    ttlText: '',
    isOnlyWithoutTtl: false,
  });
  const options = parseTtlForm(form);
  const submitTtl = () => options && onClose(options);

  return (
    <SheetLayout
      icon={Timer}
      title={t('ttl.selectionTitle', { count: keyCount })}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={() => onClose()}
          />
          <Button
            label={t(
              options?.ttlSeconds === null
                ? 'ttl.persist.confirm'
                : 'ttl.submit',
            )}
            isDisabled={options === undefined}
            onPress={submitTtl}
          />
        </>
      }
    >
      <TtlJobFields
        form={form}
        onChange={(changes) => setForm({ ...form, ...changes })}
        onSubmit={submitTtl}
      />
    </SheetLayout>
  );
}
