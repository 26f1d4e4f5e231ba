import i18next from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  markCode,
  SheetLayout,
  showToast,
} from '../../../components/ui';
import { useWrite } from '../../../components/write/useWrite';
import { useCanWrite } from '../../../hooks/useCanWrite';
import type { Endpoint } from '../../../lib/connection/Connector';
import { formatByteRate, formatRate } from '../../../lib/findings/formatRate';
import { formatDuration, formatSize } from '../../../lib/format';
import {
  type ClientEntry,
  killClient,
  listClientFields,
} from '../../../lib/server/clients';
import { formatFigure } from '../formatFigure';
import { formatInterval } from '../formatInterval';
import { FieldTable } from '../components/FieldTable';

const KEY_FIELD_NAMES = [
  'id',
  'addr',
  'user',
  'db',
  'flags',
  'cmd',
  'lib-name',
];

/** Leaves out what the server does not report. */
function listFigures(client: ClientEntry, intervalMs = 0): [string, string][] {
  const duration = formatInterval(intervalMs);
  const figures = [
    ['commands', client.commandRate, formatRate],
    ['input', client.inputByteRate, formatByteRate],
    ['output', client.outputByteRate, formatByteRate],
    ['inputBuffer', client.inputBufferBytes, formatSize],
    ['outputBuffer', client.outputBufferBytes, formatSize],
  ] as const;
  return figures.flatMap(([name, value, format]) =>
    value === undefined
      ? []
      : [[i18next.t(`clients:figures.${name}`, { duration }), format(value)]],
  );
}

interface ClientSheetProps {
  client: ClientEntry;
  /** The node that the client is connected to. */
  endpoint: Endpoint;
  /** The time that the client's rates cover. */
  intervalMs?: number;
  onClose: () => void;
}

export function ClientSheet({
  client,
  endpoint,
  intervalMs,
  onClose,
}: ClientSheetProps) {
  const { t } = useTranslation(['clients', 'common']);
  const canWrite = useCanWrite();
  const { submitWrite, isPending, error } = useWrite();
  const [showsAllFields, setShowsAllFields] = useState(false);
  const { name, address } = client;
  const fields = listClientFields(client).filter(
    ([fieldName, value]) =>
      value !== '' && (showsAllFields || KEY_FIELD_NAMES.includes(fieldName)),
  );

  const disconnectClient = async () => {
    const request = {
      title: t('killTitle'),
      message: t('killMessage', {
        client: markCode(name ? `${name} (${address})` : address),
      }),
      confirmLabel: t('killConfirm'),
      isDestructive: true,
      changeTitle: t('kill'),
      alwaysConfirm: true,
    };
    const outcome = await submitWrite(request, (writer) =>
      killClient(writer, endpoint, client),
    );
    if (!('result' in outcome)) return;
    const wasKilled = outcome.result;
    showToast({
      tone: wasKilled ? 'success' : 'info',
      message: t(wasKilled ? 'killed' : 'alreadyGone', {
        address,
      }),
    });
    onClose();
  };

  return (
    <SheetLayout
      title={name || address}
      message={t('summary', {
        age: formatFigure(client.ageSeconds, formatDuration),
        idle: formatFigure(client.idleSeconds, formatDuration),
        memory: formatFigure(client.memoryBytes, formatSize),
      })}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:close')}
            onPress={onClose}
          />
          {!client.isOwn && (
            <Button
              variant="dangerSecondary"
              label={t('kill')}
              isDisabled={!canWrite}
              isLoading={isPending}
              onPress={disconnectClient}
            />
          )}
        </>
      }
    >
      <Card>
        <FieldTable fields={[...listFigures(client, intervalMs), ...fields]} />
      </Card>
      {!showsAllFields && (
        <Button
          variant="link"
          label={t('showFields')}
          onPress={() => setShowsAllFields(true)}
        />
      )}
      {error && <ErrorNotice error={error} />}
    </SheetLayout>
  );
}
