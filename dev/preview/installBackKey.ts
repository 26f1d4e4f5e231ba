import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Makes Escape act as Android Back. react-native-web's own BackHandler only logs an error. */
export function installBackKey(): void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };
  window.addEventListener(
    'keydown',
    ({ key, type, timeStamp }) => {
      if (key !== 'Escape') return;
      [...listeners]
        .reverse()
        .some((listener) => listener({ type, timeStamp }));
    },
    // A focused TextInput stops the event from bubbling.
    { capture: true },
  );
}
