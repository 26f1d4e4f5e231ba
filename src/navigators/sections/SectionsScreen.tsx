import { useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import type { ServerTabName } from '../../lib/server/ServerLocation';
import { AnalysisScreen } from '../../screens/Analysis/AnalysisScreen';
import { BulkScreen } from '../../screens/Bulk/BulkScreen';
import { CliScreen } from '../../screens/Cli/CliScreen';
import { ConnectionsScreen } from '../../screens/Connections/ConnectionsScreen';
import { KeysScreen } from '../../screens/Keys/KeysScreen';
import { PubSubScreen } from '../../screens/PubSub/PubSubScreen';
import { QueuesScreen } from '../../screens/Queues/QueuesScreen';
import { ServerScreen } from '../../screens/Server/ServerScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { TransferScreen } from '../../screens/Transfer/TransferScreen';
import { ScreenLayout } from '../ScreenLayout';
import { Sections } from './SectionNavigator';

export const INITIAL_SECTION = 'Connections';

export function SectionsScreen() {
  const sessionId = useAppSelector((state) => state.session.active?.id);
  // It outlives the session, so that two servers can be compared on one tab.
  const [serverTab, setServerTab] = useState<ServerTabName>();
  return (
    <Sections.Navigator
      initialRouteName={INITIAL_SECTION}
      screenLayout={(props) => <ScreenLayout {...props} leading="menu" />}
    >
      <Sections.Group screenOptions={{ isSectionBarHidden: true }}>
        <Sections.Screen name="Connections" component={ConnectionsScreen} />
        <Sections.Screen name="Settings" component={SettingsScreen} />
      </Sections.Group>
      {/* A new session unmounts these and drops their params. */}
      <Sections.Group navigationKey={sessionId}>
        <Sections.Screen name="Keys" component={KeysScreen} />
        <Sections.Screen name="Cli" component={CliScreen} />
        <Sections.Screen name="PubSub" component={PubSubScreen} />
        <Sections.Screen name="Queues" component={QueuesScreen} />
        <Sections.Screen name="Bulk" component={BulkScreen} />
        <Sections.Screen name="Transfer" component={TransferScreen} />
        <Sections.Screen name="Analysis" component={AnalysisScreen} />
        <Sections.Screen
          name="Server"
          component={ServerScreen}
          initialParams={{ tab: serverTab }}
          listeners={({ route }) => ({
            state: () => setServerTab(route.params?.tab),
          })}
        />
      </Sections.Group>
    </Sections.Navigator>
  );
}
