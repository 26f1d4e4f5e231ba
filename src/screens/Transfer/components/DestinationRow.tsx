import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Text } from '../../../components/ui';
import { ChangeTarget } from '../../../components/write/ChangeTarget';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { transferDraftChanged } from '../../../store/transferSlice';
import { discardTransfer } from '../../../store/transferThunks';
import { useDestinationPicker } from '../hooks/useDestinationPicker';

export function DestinationRow({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation(['transfer', 'bulk']);
  const dispatch = useAppDispatch();
  const destination = useAppSelector((state) => state.transfer.destination);
  const pickDestination = useDestinationPicker();

  const changeDestination = async () => {
    const picked = await pickDestination(destination);
    if (picked === undefined) return;
    dispatch(discardTransfer('copy'));
    dispatch(transferDraftChanged({ destination: picked }));
  };

  return (
    <RowGroup>
      <ListRow
        hasChevron
        aria-label={t('destination.label')}
        accessibilityHint={
          destination &&
          t('bulk:job.target', {
            connectionName: destination.connection.name,
            dbIndex: destination.dbIndex,
          })
        }
        title={
          <Text variant="caption" color="secondaryText">
            {t('destination.label')}
          </Text>
        }
        subtitle={
          destination ? (
            <ChangeTarget change={destination} />
          ) : (
            <Text variant="heading" color="accentText">
              {t('destination.none')}
            </Text>
          )
        }
        isDisabled={isDisabled}
        onPress={changeDestination}
      />
    </RowGroup>
  );
}
