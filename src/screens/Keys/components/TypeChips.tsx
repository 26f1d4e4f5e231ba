import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { JSON_TYPE, KEY_TYPES } from '../../../lib/keys/keyType';
import { selectIsConnected } from '../../../store/selectors';

interface TypeChipsProps {
  selectedType?: string;
  onSelect: (type?: string) => void;
}

export const TypeChips = memo(function TypeChips({
  selectedType,
  onSelect,
}: TypeChipsProps) {
  const { t } = useTranslation('browser');
  const hasJson = useAppSelector(({ session }) => session.profile?.hasJson);
  const isConnected = useAppSelector(selectIsConnected);
  const types = KEY_TYPES.filter((type) => hasJson || type !== JSON_TYPE);
  return (
    <ChipRow>
      {[undefined, ...types].map((type) => (
        <Chip
          key={type ?? 'all'}
          label={t(`types.${type ?? 'all'}`)}
          isSelected={type === selectedType}
          isDisabled={!isConnected}
          onPress={() => onSelect(type)}
        />
      ))}
    </ChipRow>
  );
});
