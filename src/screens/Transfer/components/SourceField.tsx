import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  ListRow,
  RowGroup,
  TextField,
} from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { changeTransferSource } from '../../../store/transferThunks';
import { useLayout } from '../../../theme';

interface SourceFieldProps {
  isDisabled: boolean;
  onSubmit: () => void;
}

/** The pattern of the keys to copy or export, or the selection that replaces it. */
export function SourceField({ isDisabled, onSubmit }: SourceFieldProps) {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const { isLargeText } = useLayout();
  const { patternText, keys } = useAppSelector(
    (state) => state.transfer.source,
  );
  const changePattern = (text: string) =>
    dispatch(changeTransferSource({ patternText: text }));

  if (keys) {
    return (
      <RowGroup>
        <ListRow
          icon={ListChecks}
          title={t('selection', { count: keys.length })}
          style={{ paddingVertical: 0, paddingRight: 4 }}
          trailing={
            <IconButton
              icon={X}
              size={18}
              color="secondaryText"
              label={t('clearSelection')}
              isDisabled={isDisabled}
              onPress={() => changePattern('')}
            />
          }
        />
      </RowGroup>
    );
  }
  return (
    <TextField
      isData
      isLabelHidden
      label={t('pattern')}
      placeholder={t(isLargeText ? 'pattern' : 'patternPlaceholder')}
      returnKeyType="go"
      value={patternText}
      editable={!isDisabled}
      onChangeText={changePattern}
      onSubmit={onSubmit}
    />
  );
}
