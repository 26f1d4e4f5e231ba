import { useTranslation } from 'react-i18next';
import type { TtlOptions } from '../../lib/bulk/TtlWriter';
import { parseTtl } from '../../lib/keys/ttl';
import { TtlField, validateTtl } from '../keyDetail/TtlField';
import { RowGroup, SwitchRow } from '../ui';

export interface TtlForm {
  ttlText: string;
  isOnlyWithoutTtl: boolean;
}

interface TtlJobFieldsProps {
  form: TtlForm;
  onChange: (changes: Partial<TtlForm>) => void;
  onSubmit?: () => void;
}

/** Returns undefined if the TTL is invalid. */
export function parseTtlForm(form: TtlForm): TtlOptions | undefined {
  if (validateTtl(form.ttlText) !== undefined) return undefined;
  const ttlSeconds = parseTtl(form.ttlText);
  const isOnlyWithoutTtl = form.isOnlyWithoutTtl && ttlSeconds !== null;
  return { ttlSeconds, isOnlyWithoutTtl };
}

export function TtlJobFields({ form, onChange, onSubmit }: TtlJobFieldsProps) {
  const { t } = useTranslation('bulk');
  const isPersist = parseTtlForm(form)?.ttlSeconds === null;
  return (
    <>
      <TtlField
        value={form.ttlText}
        error={validateTtl(form.ttlText)}
        onChangeText={(ttlText) => onChange({ ttlText })}
        onSubmit={onSubmit}
      />
      <RowGroup>
        <SwitchRow
          label={t('ttl.onlyWithoutTtl')}
          description={t('ttl.onlyWithoutTtlDescription')}
          value={form.isOnlyWithoutTtl && !isPersist}
          isDisabled={isPersist}
          onValueChange={(isOnlyWithoutTtl) => onChange({ isOnlyWithoutTtl })}
        />
      </RowGroup>
    </>
  );
}
