import { useTranslation } from 'react-i18next';
import { BottomBar, Button, ButtonRow } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDeleteKeys } from '../../../components/write/useDeleteKeys';
import { useSelectionTtlJob } from '../../../components/bulk/useSelectionTtlJob';
import { useCanWrite } from '../../../hooks/useCanWrite';
import { useHiddenSectionBar } from '../../../hooks/useHiddenSectionBar';
import { useOpenSection } from '../../../hooks/useOpenSection';
import type { ByteString } from '../../../lib/bytes/byteString';

interface SelectionBarProps {
  selectedNames: ReadonlySet<ByteString>;
  /** Called after an action has been carried out. */
  onDone: () => void;
}

export function SelectionBar({ selectedNames, onDone }: SelectionBarProps) {
  const { t } = useTranslation(['browser', 'common', 'transfer']);
  const canWrite = useCanWrite();
  const openSection = useOpenSection();
  const deleteKeys = useDeleteKeys();
  const setTtl = useSelectionTtlJob();
  // Both actions report their own failures.
  const { run, isPending } = useAsyncAction(
    async (applyAction: (keys: ByteString[]) => Promise<boolean>) => {
      if (await applyAction([...selectedNames])) onDone();
    },
  );
  const isDisabled = !canWrite || isPending || selectedNames.size === 0;
  useHiddenSectionBar(true);

  return (
    <BottomBar>
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          label={t('transfer:open')}
          isDisabled={isPending || selectedNames.size === 0}
          onPress={() => openSection('Transfer', { keys: [...selectedNames] })}
        />
        <Button
          variant="secondary"
          size="small"
          label={t('selection.setTtl')}
          isDisabled={isDisabled}
          onPress={() => run(setTtl)}
        />
        <Button
          variant="dangerSecondary"
          size="small"
          label={t('common:delete')}
          isDisabled={isDisabled}
          onPress={() => run(deleteKeys)}
        />
      </ButtonRow>
    </BottomBar>
  );
}
