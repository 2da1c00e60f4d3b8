import { DarkTheme, DefaultTheme, type ErrorBoundaryProps, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppServices } from '@/hooks/use-app-services';
import { LanguageProvider } from '@/providers/language';
import { CrashPage } from '@/providers/ui/base/crash-page';
import { useFontsReady } from '@/providers/ui/base/use-fonts-ready';
import { usePalette } from '@/providers/ui/base/use-palette';

export default function RootLayout(): ReactNode {
  const fontsReady = useFontsReady();
  useAppServices(fontsReady);
  const { ground, surface, line, accent, ink } = usePalette();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = {
    ...base.colors,
    background: ground,
    card: surface,
    border: line,
    primary: accent,
    text: ink,
  };

  if (!fontsReady) return null;
  return (
    <LanguageProvider>
      <ThemeProvider value={{ ...base, colors }}>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false }} />
      </ThemeProvider>
    </LanguageProvider>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <LanguageProvider>
      <CrashPage onRetry={retry} />
    </LanguageProvider>
  );
}
