import { act, render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { applySeed, type ConnectionSeed } from '../../dev/AppSeed';
import { SheetProvider, ToastHost } from '../../src/components/ui';
import {
  DraftRegistry,
  DraftRegistryContext,
} from '../../src/contexts/DraftContext';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { useAppSelector } from '../../src/hooks/useAppStore';
import type { Endpoint } from '../../src/lib/connection/Connector';
import { createStore } from '../../src/store/createStore';
import { openSession } from '../../src/store/sessionThunks';
import { createConnectionSeed } from './createConnectionSeed';
import { createTestServices } from './createTestServices';
import { waitUntil } from './waitUntil';

const disposers: (() => void)[] = [];
afterEach(() => disposers.splice(0).forEach((dispose) => dispose()));

function SessionSheets({ children }: { children: ReactNode }) {
  const sessionId = useAppSelector((state) => state.session.active?.id);
  return <SheetProvider resetKey={sessionId}>{children}</SheetProvider>;
}

/** Runs `useHook` with a connected store, sheets and toasts, but without the navigator. */
export async function renderHookInSession<Props, Result>(
  server: Endpoint,
  useHook: (props: Props) => Result,
  options: { connection?: Partial<ConnectionSeed>; props?: Props } = {},
) {
  const device = createTestServices();
  const seed = createConnectionSeed(server, options.connection);
  await applySeed({ connections: [seed] }, device.services);
  const { store, persistor, dispose } = createStore(device.services);
  disposers.push(dispose);
  await waitUntil(() => persistor.getState().bootstrapped);
  await store.dispatch(openSession(seed.name));

  const drafts = new DraftRegistry();
  const result = {} as { current: Result };
  function HookHost({ props }: { props: Props }) {
    result.current = useHook(props);
    return null;
  }
  const createTree = (props: Props) => (
    <GestureHandlerRootView>
      <ServicesContext value={device.services}>
        <Provider store={store}>
          <DraftRegistryContext value={drafts}>
            <SessionSheets>
              <HookHost props={props} />
            </SessionSheets>
            <ToastHost />
          </DraftRegistryContext>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
  const { rerender } = await render(createTree(options.props as Props));

  return {
    ...device,
    result,
    rerender: (props: Props) => rerender(createTree(props)),
    switchDatabase: (dbIndex: number) =>
      act(() => store.dispatch(openSession(seed.name, dbIndex))),
  };
}
