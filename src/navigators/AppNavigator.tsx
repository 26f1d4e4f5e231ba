import { useReducedMotion } from 'react-native-reanimated';
import { useDraftRegistry } from '../hooks/useUnsavedChanges';
import { useConfirmDiscard } from '../components/ui/sheets/useConfirmDiscard';
import { AnalysisScreen } from '../screens/Analysis/AnalysisScreen';
import { BulkScreen } from '../screens/Bulk/BulkScreen';
import { ChangesScreen } from '../screens/Changes/ChangesScreen';
import { CliScreen } from '../screens/Cli/CliScreen';
import { ConnectionEditorScreen } from '../screens/ConnectionEditor/ConnectionEditorScreen';
import { ConnectionsScreen } from '../screens/Connections/ConnectionsScreen';
import { ImportConnectionsScreen } from '../screens/ImportConnections/ImportConnectionsScreen';
import { KeyDetailScreen } from '../screens/KeyDetail/KeyDetailScreen';
import { KeysScreen } from '../screens/Keys/KeysScreen';
import { LicensesScreen } from '../screens/Licenses/LicensesScreen';
import { NewKeyScreen } from '../screens/NewKey/NewKeyScreen';
import { PubSubScreen } from '../screens/PubSub/PubSubScreen';
import { ServerScreen } from '../screens/Server/ServerScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ValueScreen } from '../screens/Value/ValueScreen';
import { DrawerLayout } from './drawer/DrawerLayout';
import { isSectionName, Stack } from '../routes';
import { ScreenLayout } from './ScreenLayout';

interface AppNavigatorProps {
  detachInactiveScreens?: boolean;
}

export function AppNavigator({ detachInactiveScreens }: AppNavigatorProps) {
  const drafts = useDraftRegistry();
  const confirmDiscard = useConfirmDiscard();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      initialRouteName="Connections"
      detachInactiveScreens={detachInactiveScreens}
      layout={({ state, children }) => (
        <DrawerLayout routeNames={state.routes.map((route) => route.name)}>
          {children}
        </DrawerLayout>
      )}
      screenLayout={({ route, children }) => (
        <ScreenLayout route={route}>{children}</ScreenLayout>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        cardStyle: { flex: 1 },
        // On a section, the edge swipe belongs to the drawer.
        ...(isSectionName(route.name) && {
          gestureEnabled: false,
          animation: 'none',
        }),
        ...(isMotionReduced && { animation: 'none' }),
      })}
      screenListeners={({ route, navigation }) => ({
        beforeRemove: (event) => {
          if (!drafts.hasDrafts(route.key)) return;
          event.preventDefault();
          void confirmDiscard(route.key).then((isConfirmed) => {
            if (isConfirmed) navigation.dispatch(event.data.action);
          });
        },
      })}
    >
      <Stack.Screen name="Connections" component={ConnectionsScreen} />
      <Stack.Screen
        name="ConnectionEditor"
        component={ConnectionEditorScreen}
      />
      <Stack.Screen
        name="ImportConnections"
        component={ImportConnectionsScreen}
      />
      <Stack.Screen name="Keys" component={KeysScreen} />
      <Stack.Screen name="KeyDetail" component={KeyDetailScreen} />
      <Stack.Screen name="Value" component={ValueScreen} />
      <Stack.Screen name="NewKey" component={NewKeyScreen} />
      <Stack.Screen name="Cli" component={CliScreen} />
      <Stack.Screen name="PubSub" component={PubSubScreen} />
      <Stack.Screen name="Bulk" component={BulkScreen} />
      <Stack.Screen name="Analysis" component={AnalysisScreen} />
      <Stack.Screen name="Server" component={ServerScreen} />
      <Stack.Screen name="Changes" component={ChangesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
