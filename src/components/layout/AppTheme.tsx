import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS } from '@/constants/tokens';
import { useServices } from '@/hooks/useServices';
import { ThemeNameContext } from '@/hooks/useTheme';
import { useAppSettingsStore } from '@/store/appSettingsStore';

interface AppThemeProps {
  children: ReactNode;
}

export function AppTheme({ children }: AppThemeProps): ReactElement {
  const { logError } = useServices();
  const preference = useAppSettingsStore((settings) => settings.theme);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemThemeName : preference;

  // The native root view shows during transitions and behind the keyboard.
  useEffect(() => {
    setBackgroundColorAsync(THEME_COLORS[themeName].background).catch(logError);
  }, [logError, themeName]);

  return (
    <ThemeNameContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeNameContext>
  );
}
