import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { markCode, useMenu } from '../../../components/ui';
import { useAppStore } from '../../../hooks/useAppStore';
import { useCopy } from '../../../components/useCopy';
import { useWorkspace } from '../../../hooks/useSession';
import { getRecallableLine } from '../../../lib/cli/cliHistory';
import { MAX_COPIED_BYTE_COUNT } from '../../../lib/values/stringLimits';
import type { TranscriptItem } from '../../../store/cliSlice';
import { getReplyText } from '../transcriptRows';

/** The returned function offers to rerun, edit, save or copy an entry. */
export function useEntryMenu(
  onRun: (line: string) => unknown,
  onEdit: (line: string) => void,
  onSave: (line: string) => unknown,
) {
  const { t } = useTranslation('cli');
  const store = useAppStore();
  const workspace = useWorkspace();
  const showMenu = useMenu();
  const copy = useCopy();

  return useCallback(
    async (item: TranscriptItem) => {
      const { entry, liveCommand = entry.command } = item;
      const { typedLines, runner } = workspace.cli;
      const line = getRecallableLine(entry, typedLines);
      const reply = getReplyText(item);
      const { dbIndex } = runner.state;
      const isDisabled = line === undefined;
      const isRunning = store.getState().cli.runningCommand !== undefined;
      const isReplyTooLong = reply.length > MAX_COPIED_BYTE_COUNT;
      const choice = await showMenu({
        title: markCode(liveCommand),
        options: [
          {
            value: 'run',
            label: t('entry.rerun'),
            description:
              dbIndex === entry.dbIndex
                ? undefined
                : t('entry.otherDatabase', {
                    dbIndex,
                    previous: entry.dbIndex,
                  }),
            icon: RotateCw,
            isDisabled: isDisabled || isRunning,
          },
          { value: 'edit', label: t('entry.edit'), icon: Pencil, isDisabled },
          {
            value: 'save',
            label: t('entry.saveSnippet'),
            icon: BookmarkPlus,
            isDisabled: entry.isCommandTruncated,
          },
          {
            value: 'copyCommand',
            label: t('entry.copyCommand'),
            icon: Copy,
            isDisabled: entry.isCommandTruncated,
          },
          {
            value: 'copyReply',
            label: t('entry.copyReply'),
            description: isReplyTooLong ? t('entry.tooLongToCopy') : undefined,
            icon: TextAlignStart,
            isDisabled: isReplyTooLong,
          },
        ],
      });
      if (choice === 'run' && line) onRun(line);
      if (choice === 'edit' && line) onEdit(line);
      if (choice === 'save') onSave(entry.command);
      if (choice === 'copyCommand') copy(liveCommand);
      if (choice === 'copyReply')
        copy(reply.blocks.join('').replace(/\n$/, ''));
    },
    [copy, onEdit, onRun, onSave, workspace, showMenu, store, t],
  );
}
