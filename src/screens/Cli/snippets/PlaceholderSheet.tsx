import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SheetLayout, TextField } from '../../../components/ui';
import type { CommandCatalog } from '../../../lib/cli/commandCatalog';
import {
  fillPlaceholders,
  isSecretPlaceholder,
  listPlaceholders,
  type Snippet,
} from '../../../lib/cli/snippets';
import { CommandRow } from '../components/CommandRow';

interface PlaceholderSheetProps {
  snippet: Snippet;
  catalog: CommandCatalog;
  /** Called with the filled command line, or with none if the user cancels. */
  onClose: (line?: string) => void;
}

export function PlaceholderSheet({
  snippet,
  catalog,
  onClose,
}: PlaceholderSheetProps) {
  const { t } = useTranslation(['cli', 'common']);
  const [values, setValues] = useState<ReadonlyMap<string, string>>(new Map());
  const names = listPlaceholders(snippet.command);
  const isComplete = names.every((name) => values.get(name));
  const submitValues = () =>
    isComplete && onClose(fillPlaceholders(snippet.command, values));

  return (
    <SheetLayout
      title={snippet.name}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={() => onClose()}
          />
          <Button
            label={t('snippets.insert')}
            isDisabled={!isComplete}
            onPress={submitValues}
          />
        </>
      }
    >
      <CommandRow command={snippet.command} catalog={catalog} />
      {names.map((name, index) => (
        <TextField
          key={name}
          isData
          isSecret={isSecretPlaceholder(name)}
          autoFocus={index === 0}
          label={name}
          value={values.get(name) ?? ''}
          onChangeText={(value) =>
            setValues((current) => new Map(current).set(name, value))
          }
          onSubmit={submitValues}
        />
      ))}
    </SheetLayout>
  );
}
