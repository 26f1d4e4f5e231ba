import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  describeTtlChange,
  getTtlOperation,
} from '../../../components/bulk/describeJob';
import {
  parseTtlForm,
  type TtlForm,
} from '../../../components/bulk/TtlJobFields';
import { UnreachableNodesNotice } from '../../../components/bulk/UnreachableNodesNotice';
import {
  BottomBar,
  Button,
  ButtonRow,
  markCode,
  showErrorToast,
} from '../../../components/ui';
import {
  useWrite,
  type WriteRequest,
} from '../../../components/write/useWrite';
import { useAppSelector } from '../../../hooks/useAppStore';
import type { LaunchJob } from '../../../components/bulk/useJobLauncher';
import { useCanWrite } from '../../../hooks/useCanWrite';
import type { KeyCount } from '../../../lib/bulk/countKeys';
import type { KeyAction } from '../../../lib/bulk/runKeyJob';
import { startKeyJob } from '../../../store/bulkJobThunks';
import { useLayout } from '../../../theme';
import { BackupButton } from './BackupButton';

interface KeyActionBarProps {
  kind: KeyAction['kind'];
  keyCount: KeyCount;
  ttlForm: TtlForm;
  launchJob: LaunchJob;
}

/** The button that confirms and starts a job on the counted keys. */
export function KeyActionBar({
  kind,
  keyCount: { keys, unreachableNodes },
  ttlForm,
  launchJob,
}: KeyActionBarProps) {
  const { t } = useTranslation(['bulk', 'transfer']);
  const { isWide, isShort } = useLayout();
  const canWrite = useCanWrite();
  const { submitWrite } = useWrite();
  const patternText = useAppSelector((state) => state.bulk.patternText);
  const backup = useAppSelector((state) => state.transfer.transfers.backup);
  const hasBackup = kind === 'delete' && backup?.phase === 'exported';
  const ttlOptions = parseTtlForm(ttlForm);
  const count = keys.length;

  const runJob = async (action: KeyAction, request: WriteRequest) => {
    Keyboard.dismiss();
    const content = <UnreachableNodesNotice addresses={unreachableNodes} />;
    const job = {
      action,
      keys,
      patternText,
      uncountedNodes: unreachableNodes,
      hasBackup,
    };
    const { error } = await submitWrite({ ...request, content }, (writer) =>
      launchJob(startKeyJob(writer, job)),
    );
    if (error) showErrorToast(error);
  };
  const deleteKeys = () =>
    runJob(
      { kind: 'delete' },
      {
        title: t('delete.title', { count }),
        message: t(
          hasBackup ? 'transfer:exported.deleteMessage' : 'delete.message',
          { pattern: markCode(patternText.trim()) },
        ),
        confirmLabel: t('delete.button', { count }),
        isDestructive: true,
        typedConfirmation: { acceptedTexts: [patternText.trim()] },
      },
    );
  const setTtl = () =>
    ttlOptions &&
    runJob(
      { kind: 'ttl', ...ttlOptions },
      {
        ...describeTtlChange(ttlOptions, count, patternText),
        icon: Timer,
        alwaysConfirm: true,
      },
    );

  // A phone in portrait is too narrow for both labels in one row.
  const Buttons = isWide || isShort ? ButtonRow : Fragment;
  const operation = ttlOptions ? getTtlOperation(ttlOptions) : 'expire';
  return (
    <BottomBar isNarrow>
      <Buttons>
        {kind === 'delete' && <BackupButton keys={keys} />}
        {kind === 'delete' ? (
          <Button
            variant="danger"
            icon={Trash}
            label={t('delete.button', { count })}
            isDisabled={!canWrite || (hasBackup && !backup.isSaved)}
            onPress={deleteKeys}
          />
        ) : (
          <Button
            icon={Timer}
            label={t(`ttl.${operation}.button`, { count })}
            isDisabled={!canWrite || ttlOptions === undefined}
            onPress={setTtl}
          />
        )}
      </Buttons>
    </BottomBar>
  );
}
