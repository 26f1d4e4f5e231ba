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
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession } from '../../../hooks/useSession';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { Endpoint } from '../../../lib/connection/Connector';
import { formatDuration, formatSize } from '../../../lib/format';
import {
  type ClientEntry,
  killClient,
  listClientFields,
} from '../../../lib/server/clients';
import { FieldTable } from './FieldTable';

const KEY_FIELD_NAMES = [
  'id',
  'addr',
  'user',
  'db',
  'flags',
  'cmd',
  'lib-name',
];

interface ClientSheetProps {
  client: ClientEntry;
  /** The node that the client is connected to. */
  endpoint: Endpoint;
  onKilled: () => void;
  onClose: () => void;
}

export function ClientSheet({
  client,
  endpoint,
  onKilled,
  onClose,
}: ClientSheetProps) {
  const { t } = useTranslation(['server', 'common']);
  const session = useSession();
  const { canWrite, confirmWrite } = useWriteGuard();
  const [showsAllFields, setShowsAllFields] = useState(false);
  const { name, address } = client;
  const fields = listClientFields(client).filter(
    ([fieldName, value]) =>
      value !== '' && (showsAllFields || KEY_FIELD_NAMES.includes(fieldName)),
  );

  const kill = useAsyncAction(async () => {
    const isConfirmed = await confirmWrite({
      title: t('clients.killTitle'),
      message: t('clients.killMessage', {
        client: markCode(name ? `${name} (${address})` : address),
      }),
      confirmLabel: t('clients.killConfirm'),
      isDestructive: true,
      alwaysConfirm: true,
    });
    if (!isConfirmed) return;
    const wasKilled = await killClient(session.main.forNode(endpoint), client);
    showToast({
      tone: wasKilled ? 'success' : 'info',
      message: t(wasKilled ? 'clients.killed' : 'clients.alreadyGone', {
        address,
      }),
    });
    onKilled();
    onClose();
  });

  return (
    <SheetLayout
      title={name || address}
      message={t('clients.summary', {
        age: formatDuration(client.ageSeconds),
        idle: formatDuration(client.idleSeconds),
        memory: formatSize(client.memoryBytes),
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
              label={t('clients.kill')}
              isDisabled={!canWrite}
              isLoading={kill.isPending}
              onPress={() => kill.run()}
            />
          )}
        </>
      }
    >
      <Card>
        <FieldTable fields={fields} />
      </Card>
      {!showsAllFields && (
        <Button
          variant="link"
          label={t('clients.showFields')}
          onPress={() => setShowsAllFields(true)}
        />
      )}
      {kill.error && <ErrorNotice error={kill.error} />}
    </SheetLayout>
  );
}
