import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { BottomBar, Button, ButtonRow } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDeleteKeys } from '../../../components/write/useDeleteKeys';
import { useSelectionTtlJob } from '../../../components/bulk/useSelectionTtlJob';
import { useCanWrite } from '../../../hooks/useCanWrite';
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

  return (
    <BottomBar>
      <Button
        variant="secondary"
        icon={ArrowRightLeft}
        label={t('transfer:open')}
        isDisabled={isPending || selectedNames.size === 0}
        onPress={() => openSection('Transfer', { keys: [...selectedNames] })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Timer}
          label={t('selection.setTtl')}
          isDisabled={isDisabled}
          onPress={() => run(setTtl)}
        />
        <Button
          variant="dangerSecondary"
          icon={Trash2}
          label={t('common:delete')}
          isDisabled={isDisabled}
          onPress={() => run(deleteKeys)}
        />
      </ButtonRow>
    </BottomBar>
  );
}
