import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';

type Listener = (...args: never[]) => unknown;

/** Replaces `emitter.addEventListener` during each test, and returns its active listeners. */
function captureListeners(emitter: typeof AppState | typeof BackHandler) {
  const listeners = new Set<Listener>();
  beforeEach(() => {
    listeners.clear();
    jest
      .spyOn(emitter, 'addEventListener')
      .mockImplementation((_event: string, listener: Listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      });
  });
  return listeners;
}

/** Call at file level. Returns a function that moves the app to or from the foreground. */
export function setUpAppState() {
  const listeners = captureListeners(AppState);
  beforeEach(() => {
    AppState.currentState = 'active';
  });
  return (appState: AppStateStatus) =>
    act(() => {
      AppState.currentState = appState;
      for (const listener of [...listeners]) listener(appState as never);
    });
}

/** Call at file level. Returns a function that presses Android's Back button. */
export function setUpBackButton() {
  const listeners = captureListeners(BackHandler);
  return () =>
    act(() => void [...listeners].reverse().some((listener) => listener()));
}
