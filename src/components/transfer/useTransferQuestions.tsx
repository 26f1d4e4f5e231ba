import { t } from 'i18next';
import { formatName } from '../../lib/bytes/nameText';
import { formatSize } from '../../lib/format';
import type {
  AskTransferQuestion,
  TransferQuestion,
} from '../../lib/transfer/TransferOptions';
import type { Destination } from '../../store/transferSlice';
import { type ConfirmOptions, markCode, useConfirm } from '../ui';
import { ChangeTarget } from '../write/ChangeTarget';
import { TargetFrame } from '../write/WriteTarget';

function describeQuestion(question: TransferQuestion): ConfirmOptions {
  if (question.kind === 'largeRead') {
    const size = formatSize(question.byteCount);
    const name = markCode(formatName(question.key));
    return {
      title: t('transfer:question.largeRead.title', { size }),
      message: t('transfer:question.largeRead.message', { name }),
      confirmLabel: t('transfer:question.largeRead.confirm'),
      cancelLabel: t('transfer:question.largeRead.cancel'),
    };
  }
  const { status, requiredByteCount, freeByteCount } =
    question.kind === 'shortage'
      ? question.shortage
      : { ...question, status: question.kind, freeByteCount: 0 };
  return {
    title: t(`transfer:question.${status}.title`),
    message: t(`transfer:question.${status}.message`, {
      required: formatSize(requiredByteCount),
      free: formatSize(freeByteCount),
    }),
    confirmLabel: t('transfer:question.writeAnyway'),
    cancelLabel: t('transfer:question.stop'),
    isDestructive: true,
  };
}

/** The questions of a write name its `destination`, which need not be the header's connection. */
export function useTransferQuestions(
  destination?: Destination,
): AskTransferQuestion {
  const confirm = useConfirm();
  const content = destination && (
    <TargetFrame>
      <ChangeTarget change={destination} />
    </TargetFrame>
  );
  return (question) => confirm({ ...describeQuestion(question), content });
}
