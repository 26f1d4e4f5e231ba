import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { MARK_ICONS } from '../../../components/connections/ConnectionListRow';
import { OfflineBanner } from '../../../components/OfflineBanner';
import {
  FormSwitchRow,
  Header,
  IconButton,
  Notice,
  RowGroup,
  ScreenScrollView,
} from '../../../components/ui';
import type { OriginalDraft } from '../hooks/useOriginalDraft';
import { usePastedInput } from '../hooks/usePastedInput';
import { DisplayFields } from './DisplayFields';
import { EditorActions } from './EditorActions';
import { PasteNotices } from './PasteNotices';
import { SentinelSection } from './SentinelSection';
import { ServerFields } from './ServerFields';
import { SshSection } from './SshSection';
import { TlsSection } from './TlsSection';

interface EditorContentProps {
  title: string;
  original: OriginalDraft;
  shouldPasteUrl: boolean;
}

export function EditorContent({
  title,
  original,
  shouldPasteUrl,
}: EditorContentProps) {
  const { t } = useTranslation('connections');
  const { pasteClipboard, expandHosts, report } = usePastedInput();

  const pasteOnOpen = useEffectEvent(pasteClipboard);
  useEffect(() => {
    if (shouldPasteUrl) void pasteOnOpen();
  }, [shouldPasteUrl]);

  return (
    <>
      <Header
        title={title}
        leading="back"
        actions={
          <IconButton
            icon={ClipboardPaste}
            label={t('list.pasteUrl')}
            onPress={pasteClipboard}
          />
        }
      />
      <OfflineBanner />
      <ScreenScrollView isNarrow>
        {original.readError && (
          <Notice
            tone="warning"
            message={t('editor.secretsUnreadable')}
            detail={original.readError.detail}
          />
        )}
        <PasteNotices {...report} />
        <ServerFields expandHosts={expandHosts} />
        <RowGroup>
          <TlsSection />
          <SshSection expandHosts={expandHosts} />
          <SentinelSection />
          <FormSwitchRow
            name="isReadOnly"
            icon={MARK_ICONS.readOnly}
            label={t('fields.isReadOnly')}
            description={t('editor.readOnlyDescription')}
          />
        </RowGroup>
        <DisplayFields />
      </ScreenScrollView>
      <EditorActions original={original} expandHosts={expandHosts} />
    </>
  );
}
