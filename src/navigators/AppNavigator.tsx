import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';
import { useConfirmDiscard } from '../components/ui/sheets/useConfirmDiscard';
import { useDraftRegistry } from '../hooks/useUnsavedChanges';
import { Stack } from '../routes';
import { ChangesScreen } from '../screens/Changes/ChangesScreen';
import { ConnectionEditorScreen } from '../screens/ConnectionEditor/ConnectionEditorScreen';
import { ConsumerGroupScreen } from '../screens/ConsumerGroup/ConsumerGroupScreen';
import { ImportConnectionsScreen } from '../screens/ImportConnections/ImportConnectionsScreen';
import { KeyDetailScreen } from '../screens/KeyDetail/KeyDetailScreen';
import { LicensesScreen } from '../screens/Licenses/LicensesScreen';
import { NewKeyScreen } from '../screens/NewKey/NewKeyScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { QueueScreen } from '../screens/Queue/QueueScreen';
import { QueueJobScreen } from '../screens/QueueJob/QueueJobScreen';
import { StreamFollowScreen } from '../screens/StreamFollow/StreamFollowScreen';
import { RecordScreen } from '../screens/Server/record/RecordScreen';
import { ValueScreen } from '../screens/Value/ValueScreen';
import { WatchScreen } from '../screens/Watch/WatchScreen';
import { ValueSearchScreen } from '../screens/ValueSearch/ValueSearchScreen';
import { DrawerLayout } from './drawer/DrawerLayout';
import { ScreenLayout } from './ScreenLayout';
import { INITIAL_SECTION, SectionsScreen } from './sections/SectionsScreen';

export function AppNavigator() {
  const drafts = useDraftRegistry();
  const confirmDiscard = useConfirmDiscard();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      initialRouteName="Sections"
      layout={({ state: { routes }, children }) => (
        <DrawerLayout
          activeSection={
            routes.at(-1)?.name === 'Changes'
              ? 'Changes'
              : (getFocusedRouteNameFromRoute(routes[0] ?? {}) ??
                INITIAL_SECTION)
          }
          isSectionOnTop={routes.length === 1}
        >
          {children}
        </DrawerLayout>
      )}
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        // With 'none', the stack takes the screen below out of the layout, which resets its lists.
        ...(isMotionReduced && { animation: 'fade' }),
      }}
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
      <Stack.Screen name="Sections" component={SectionsScreen} />
      <Stack.Group
        screenLayout={(props) => <ScreenLayout {...props} leading="back" />}
      >
        <Stack.Screen
          name="ConnectionEditor"
          component={ConnectionEditorScreen}
        />
        <Stack.Screen
          name="ImportConnections"
          component={ImportConnectionsScreen}
        />
        <Stack.Screen name="KeyDetail" component={KeyDetailScreen} />
        <Stack.Screen name="Value" component={ValueScreen} />
        <Stack.Screen name="Watch" component={WatchScreen} />
        <Stack.Screen name="ValueSearch" component={ValueSearchScreen} />
        <Stack.Screen name="ConsumerGroup" component={ConsumerGroupScreen} />
        <Stack.Screen name="StreamFollow" component={StreamFollowScreen} />
        <Stack.Screen name="Record" component={RecordScreen} />
        <Stack.Screen name="Queue" component={QueueScreen} />
        <Stack.Screen name="QueueJob" component={QueueJobScreen} />
        <Stack.Screen name="NewKey" component={NewKeyScreen} />
        <Stack.Screen name="Changes" component={ChangesScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
