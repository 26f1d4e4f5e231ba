import { useTranslation } from 'react-i18next';
import { ConnectionForm } from '../../components/connections/ConnectionForm';
import {
  Header,
  Screen,
  ScreenScrollView,
  SkeletonRows,
} from '../../components/ui';
import { useAppStore } from '../../hooks/useAppStore';
import type { ConnectionFormValues } from '../../lib/connectionList/connectionForm';
import { validateConnectionForm } from '../../lib/connectionList/validateConnectionForm';
import type { ScreenProps } from '../../routes';
import { EditorContent } from './components/EditorContent';
import { useOriginalDraft } from './hooks/useOriginalDraft';

export function ConnectionEditorScreen({
  route,
}: ScreenProps<'ConnectionEditor'>) {
  const { connectionId, shouldPasteUrl = false } = route.params ?? {};
  const { t } = useTranslation('connections');
  const store = useAppStore();
  const original = useOriginalDraft(connectionId);
  const title = t(connectionId ? 'editor.editTitle' : 'editor.newTitle');

  if (!original) {
    return (
      <Screen>
        <Header title={title} leading="back" />
        <ScreenScrollView isNarrow>
          <SkeletonRows />
        </ScreenScrollView>
      </Screen>
    );
  }

  const validateValues = (values: ConnectionFormValues) => {
    const { items } = store.getState().connections;
    const others = items.filter(({ id }) => id !== original.connection.id);
    return validateConnectionForm(values, others, original);
  };

  return (
    <Screen>
      <ConnectionForm original={original} validate={validateValues}>
        <EditorContent
          title={title}
          original={original}
          shouldPasteUrl={shouldPasteUrl}
        />
      </ConnectionForm>
    </Screen>
  );
}
