import { type ReactNode, useEffect } from 'react';
import { Appearance, StatusBar, useColorScheme, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { colorsByScheme, ColorSchemeContext } from '../../theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const setting = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = setting === 'system' ? systemScheme : setting;

  // Makes the keyboard, the share sheet and the system bars follow the setting.
  useEffect(() => {
    Appearance.setColorScheme(setting === 'system' ? 'auto' : setting);
  }, [setting]);

  const backgroundColor = colorsByScheme[colorScheme].background;
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View style={{ flex: 1, backgroundColor }}>{children}</View>
    </ColorSchemeContext>
  );
}
