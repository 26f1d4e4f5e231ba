import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CancelTransferBar } from '../../../components/transfer/CancelTransferBar';
import { TransferStatus } from '../../../components/transfer/TransferStatus';
import {
  BottomBar,
  EmptyState,
  type IconComponent,
  ScreenScrollView,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { countWrites } from '../../../lib/transfer/previewImport';
import { isRunning, type WriteKind } from '../../../store/transferSlice';
import { Preview } from './Preview';
import { WriteButton } from './WriteButton';
import { WriteResult } from './WriteResult';

interface WriteTabProps {
  kind: WriteKind;
  icon: IconComponent;
  /** Starts a preview. It is shown while there is nothing to write. */
  startButton: ReactNode;
  /** The form. */
  children: ReactNode;
}

/** What Copy and Import share: a preview, then the write and its result. */
export function WriteTab({ kind, icon, startButton, children }: WriteTabProps) {
  const { t } = useTranslation('transfer');
  const transfer = useAppSelector((state) => state.transfer.transfers[kind]);
  const previewed = transfer?.phase === 'previewed' ? transfer : undefined;
  const hasWrites =
    previewed && countWrites(previewed.preview, previewed.shouldReplace) > 0;

  return (
    <>
      <ScreenScrollView isNarrow>
        {children}
        <TransferStatus kind={kind} />
        {previewed && <Preview kind={kind} previewed={previewed} />}
        {transfer?.phase === 'write' && (
          <WriteResult kind={kind} written={transfer} />
        )}
        {!transfer && (
          <EmptyState
            isInline
            icon={icon}
            title={t(`intro.${kind}.title`)}
            message={t(`intro.${kind}.message`)}
          />
        )}
      </ScreenScrollView>
      {isRunning(transfer) ? (
        <CancelTransferBar kind={kind} />
      ) : (
        <BottomBar isNarrow>
          {hasWrites ? (
            <WriteButton kind={kind} previewed={previewed} />
          ) : (
            startButton
          )}
        </BottomBar>
      )}
    </>
  );
}
