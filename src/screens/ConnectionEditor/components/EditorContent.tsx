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
import { useUrlInput } from '../hooks/useUrlInput';
import { DisplayFields } from './DisplayFields';
import { EditorActions } from './EditorActions';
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
  const { pasteUrl, expandHost } = useUrlInput();

  const pasteOnOpen = useEffectEvent(pasteUrl);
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
            onPress={pasteUrl}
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
        <ServerFields expandHost={expandHost} />
        <RowGroup>
          <TlsSection />
          <SshSection />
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
      <EditorActions original={original} onBeforeSubmit={expandHost} />
    </>
  );
}
