import { act, render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import type { ConnectionSeed } from '../../dev/AppSeed';
import { SheetProvider, ToastHost } from '../../src/components/ui';
import { AppContext } from '../../src/contexts/AppContext';
import {
  DraftRegistry,
  DraftRegistryContext,
} from '../../src/contexts/DraftContext';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { useAppSelector } from '../../src/hooks/useAppStore';
import type { Endpoint } from '../../src/lib/connection/Connector';
import { openSession } from '../../src/store/sessionThunks';
import { openTestStore } from './openTestStore';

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
  const device = await openTestStore(server, {
    connection: options.connection,
  });
  const { store, session } = device;

  const drafts = new DraftRegistry();
  const result = {} as { current: Result };
  function HookHost({ props }: { props: Props }) {
    result.current = useHook(props);
    return null;
  }
  const createTree = (props: Props) => (
    <GestureHandlerRootView>
      <ServicesContext value={device.services}>
        <AppContext value={device.context}>
          <Provider store={store}>
            <DraftRegistryContext value={drafts}>
              <SessionSheets>
                <HookHost props={props} />
              </SessionSheets>
              <ToastHost />
            </DraftRegistryContext>
          </Provider>
        </AppContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
  const { rerender } = await render(createTree(options.props as Props));

  return {
    ...device,
    result,
    rerender: (props: Props) => rerender(createTree(props)),
    switchDatabase: (dbIndex: number) =>
      act(() => store.dispatch(openSession(session.connectionId, dbIndex))),
  };
}
