import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  KeyName,
  ListRow,
  RowGroup,
  SheetLayout,
  Text,
  useSheet,
} from '../../../components/ui';
import { useCopy } from '../../../components/useCopy';
import { useOpenSection } from '../../../hooks/useOpenSection';
import type { ByteString } from '../../../lib/bytes/byteString';
import type { Endpoint } from '../../../lib/connection/Connector';
import { formatDateTime } from '../../../lib/format';
import { type Call, getCallerName } from '../../../lib/server/Call';
import { FieldTable } from '../components/FieldTable';

const MAX_CALLER_COUNT = 3;

export interface CallDetails {
  title: string;
  message?: string;
  call: Call;
  /** The key to offer, in the session's database. */
  keyName?: ByteString;
  /** Defaults to the client of `call`. */
  callerNames?: readonly string[];
}

type CallLink = { keyName: ByteString } | { client: string };

function CallSheet({
  title,
  message,
  call,
  keyName,
  callerNames = [getCallerName(call)].filter(Boolean),
  close,
}: CallDetails & { close: (link: CallLink | undefined) => void }) {
  const { t } = useTranslation(['latency', 'common']);
  const copy = useCopy();
  const fields: [string, string][] = [
    [t('call.time'), formatDateTime(call.atMs)],
    [t('call.clientAddress'), call.clientAddress],
  ];
  return (
    <SheetLayout
      title={title}
      message={message}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:close')}
            onPress={() => close(undefined)}
          />
          <Button
            variant="secondary"
            label={t('common:copy')}
            onPress={() => copy(call.commandLine)}
          />
        </>
      }
    >
      <Card>
        <Text selectable variant="data">
          {call.commandLine}
        </Text>
      </Card>
      <FieldTable fields={fields.filter(([, value]) => value !== '')} />
      {(keyName !== undefined || callerNames.length > 0) && (
        <RowGroup>
          {keyName !== undefined && (
            <ListRow
              icon={KeyRound}
              title={t('call.openKey')}
              subtitle={<KeyName name={keyName} variant="dataSmall" />}
              hasChevron
              onPress={() => close({ keyName })}
            />
          )}
          {callerNames.slice(0, MAX_CALLER_COUNT).map((client) => (
            <ListRow
              key={client}
              icon={Users}
              title={t('call.showClient')}
              subtitle={<Text variant="dataSmall">{client}</Text>}
              hasChevron
              onPress={() => close({ client })}
            />
          ))}
        </RowGroup>
      )}
    </SheetLayout>
  );
}

/** The returned function shows a call that `node` has received, and leads to its key or its client. */
export function useCallSheet(node: Endpoint | undefined) {
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const showSheet = useSheet();
  return async (details: CallDetails) => {
    const link = await showSheet<CallLink | undefined>((close) => (
      <CallSheet {...details} close={close} />
    ));
    if (link === undefined) return;
    if ('keyName' in link) navigation.navigate('KeyDetail', link);
    else openSection('Server', { tab: 'clients', node, ...link });
  };
}
