import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectIsConnected, selectKeyTypes } from '../../../store/selectors';

interface TypeChipsProps {
  selectedType?: string;
  onSelect: (type?: string) => void;
}

export const TypeChips = memo(function TypeChips({
  selectedType,
  onSelect,
}: TypeChipsProps) {
  const { t } = useTranslation(['browser', 'common']);
  const isConnected = useAppSelector(selectIsConnected);
  const types = useAppSelector(selectKeyTypes);
  return (
    <ChipRow>
      {[undefined, ...types].map((type) => (
        <Chip
          key={type ?? 'all'}
          label={t(type ? `common:keyTypes.${type}` : 'allTypes')}
          isSelected={type === selectedType}
          isDisabled={!isConnected}
          onPress={() => onSelect(type)}
        />
      ))}
    </ChipRow>
  );
});
