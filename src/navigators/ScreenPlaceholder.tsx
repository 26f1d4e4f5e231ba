import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Header, type HeaderProps, Screen } from '../components/ui';

/**
 * Stands in for a screen that has not mounted. Without `children` it lasts a
 * few frames, so screen readers skip it.
 */
export function ScreenPlaceholder({
  children,
  ...headerProps
}: HeaderProps & { children?: ReactNode }) {
  return (
    <Screen>
      <View aria-hidden={!children}>
        <Header {...headerProps} />
      </View>
      {children}
    </Screen>
  );
}
