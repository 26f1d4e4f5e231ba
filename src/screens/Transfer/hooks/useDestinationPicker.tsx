import { useTranslation } from 'react-i18next';
import { ConnectionAvatar } from '../../../components/connections/ConnectionAvatar';
import { useMenu } from '../../../components/ui';
import { useAppStore } from '../../../hooks/useAppStore';
import { useSession } from '../../../hooks/useSession';
import {
  type Connection,
  MAX_DB_INDEX,
} from '../../../lib/connection/Connection';
import {
  selectConnectionGroups,
  selectDatabaseCount,
} from '../../../store/selectors';
import type { Destination } from '../../../store/transferSlice';

/** The returned function asks for a connection and then for its database. */
export function useDestinationPicker() {
  const { t } = useTranslation(['transfer', 'shell']);
  const store = useAppStore();
  const session = useSession();
  const showMenu = useMenu();

  const isSource = ({ id }: Connection) => id === session.connectionId;
  // Another server says how many databases it has only once it is connected.
  const countDatabases = (connection: Connection) =>
    isSource(connection)
      ? selectDatabaseCount(store.getState())
      : MAX_DB_INDEX + 1;

  const pickConnection = (current?: Destination) =>
    showMenu({
      title: t('destination.label'),
      selectedValue: current?.connection,
      options: selectConnectionGroups(store.getState())
        .flatMap(({ connections }) => connections)
        .filter((connection) => countDatabases(connection) > 1)
        .map((connection) => ({
          value: connection,
          label: connection.name,
          leading: <ConnectionAvatar connection={connection} size="medium" />,
          description: connection.isReadOnly
            ? t('destination.readOnly')
            : connection.group,
          isDisabled: connection.isReadOnly,
        })),
    });

  const pickDatabase = (connection: Connection) => {
    const options = Array.from(
      { length: countDatabases(connection) },
      (_, dbIndex) => {
        const isDisabled = isSource(connection) && dbIndex === session.dbIndex;
        const isDefault = dbIndex === connection.dbIndex;
        const defaultDetail = isDefault ? t('destination.default') : undefined;
        return {
          value: dbIndex,
          label: t('shell:database.name', { dbIndex }),
          detail: isDisabled ? t('destination.source') : defaultDetail,
          isDisabled,
        };
      },
    );
    return showMenu({
      title: t('destination.databaseTitle', { name: connection.name }),
      options: [...options.splice(connection.dbIndex, 1), ...options],
    });
  };

  return async (current?: Destination): Promise<Destination | undefined> => {
    const connection = await pickConnection(current);
    if (connection === undefined) return undefined;
    const dbIndex = await pickDatabase(connection);
    return dbIndex === undefined ? undefined : { connection, dbIndex };
  };
}
