import { t } from 'i18next';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { formatName } from '../../lib/bytes/nameText';
import type { Change } from '../../lib/changes/Change';
import { describeTarget } from '../../lib/changes/describeChange';
import type { RevertConflict } from '../../lib/changes/Revert';
import type { RevertQuestion } from '../../lib/changes/runRevert';
import { formatSize } from '../../lib/format';
import { type ConfirmOptions, markCode } from '../ui';
import { ValueChange } from '../value/ValueChange';
import { ChangeTarget } from './ChangeTarget';
import { TargetFrame } from './WriteTarget';

function describeConflict(
  change: Change,
  { current, restored = change.before, existingKeys }: RevertConflict,
): ConfirmOptions {
  const [existingKey] = existingKeys ?? [];
  const hasVersions =
    existingKey === undefined ||
    (current !== undefined && restored !== undefined);
  const content: ReactNode = hasVersions && (
    <ValueChange
      before={current}
      after={restored}
      beforeLabel={t('changes:revert.conflict.current')}
      afterLabel={t('changes:revert.conflict.restored')}
    />
  );
  const texts =
    existingKey === undefined
      ? {
          title: t('changes:revert.conflict.title'),
          message: t('changes:revert.conflict.message', {
            target: markCode(describeTarget(change)),
          }),
          confirmLabel: t('changes:revert.anyway'),
        }
      : {
          title: t('changes:revert.existing.title', {
            count: existingKeys?.length,
          }),
          message: t('changes:revert.existing.message', {
            count: existingKeys?.length,
            name: markCode(formatName(existingKey)),
          }),
          confirmLabel: t('changes:revert.existing.confirm'),
          cancelLabel: t('changes:revert.existing.cancel'),
        };
  return { ...texts, content, isDestructive: true };
}

function describeQuestion(
  change: Change,
  question: RevertQuestion,
): ConfirmOptions {
  switch (question.kind) {
    case 'policy':
      return {
        icon: Undo,
        title: t('changes:revert.confirmTitle'),
        message: t('changes:revert.confirmMessage', {
          title: change.title,
          target: markCode(describeTarget(change)),
        }),
        confirmLabel: t('changes:revert.action'),
      };
    case 'memory': {
      const { status, requiredByteCount, freeByteCount } = question.shortage;
      return {
        title: t(`changes:revert.memory.${status}.title`),
        message: t(`changes:revert.memory.${status}.message`, {
          required: formatSize(requiredByteCount),
          free: formatSize(freeByteCount),
        }),
        confirmLabel: t('changes:revert.anyway'),
        isDestructive: true,
      };
    }
    case 'conflict':
      return describeConflict(change, question.conflict);
    case 'unchecked':
      return {
        title: t('keyDetail:unchecked.title'),
        message: [
          t(`keyDetail:unchecked.${question.reason}`),
          t('keyDetail:unchecked.risk'),
        ].join(' '),
        confirmLabel: t('keyDetail:unchecked.confirm'),
      };
  }
}

/** Every question of a revert names the connection and database that it writes to. */
export function createRevertConfirmation(
  change: Change,
  question: RevertQuestion,
): ConfirmOptions {
  const options = describeQuestion(change, question);
  const content = (
    <>
      {options.content}
      <TargetFrame>
        <ChangeTarget change={change} />
      </TargetFrame>
    </>
  );
  return { ...options, content };
}
