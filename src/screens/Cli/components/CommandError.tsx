import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { useOpenSection } from '../../../hooks/useOpenSection';
import { useWorkspace } from '../../../hooks/useSession';
import { normalizePunctuation } from '../../../lib/cli/normalizePunctuation';
import { isPunctuationError } from '../../../lib/cli/parseCommandLine';
import { describeError } from '../../../lib/describeError';
import type { ErrorInfo } from '../../../lib/errors';
import type { CommandEditor } from '../hooks/useCommandEditor';

interface CommandErrorProps {
  error: ErrorInfo;
  editor: CommandEditor;
}

/** Says why the line was not sent, with the action that helps if there is one. */
export function CommandError({ error, editor }: CommandErrorProps) {
  const { t } = useTranslation('cli');
  const openSection = useOpenSection();
  const { cli } = useWorkspace();

  const getAction = () => {
    if (isPunctuationError(error)) {
      return {
        label: t('fix.punctuation'),
        onPress: () => editor.setLine(normalizePunctuation(editor.line)),
      };
    }
    switch (error.code) {
      case 'cli.subscribeRefused':
      case 'cli.monitorRefused':
        return {
          label: t('fix.openPubSub'),
          onPress: () => openSection('PubSub'),
        };
      case 'cli.multipleLines':
        return {
          label: t('fix.openBulk'),
          onPress: () =>
            openSection('Bulk', { commands: cli.prependState(editor.line) }),
        };
      default:
        return undefined;
    }
  };
  return (
    <Notice tone="danger" {...describeError(error)} action={getAction()} />
  );
}
