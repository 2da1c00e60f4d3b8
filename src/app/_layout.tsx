import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/config/model';
import { useAppServices } from '@/hooks/use-app-services';
import { LanguageProvider } from '@/providers/language';
import { CrashPage } from '@/providers/ui/base/crash-page';
import { LookProvider } from '@/providers/ui/base/look-provider';
import { useFontsReady } from '@/providers/ui/base/use-fonts-ready';

function Look({ children }: { children: ReactNode }): ReactNode {
  return <LookProvider language={useTranslation().i18n.language as Language}>{children}</LookProvider>;
}

export default function RootLayout(): ReactNode {
  const fontsReady = useFontsReady();
  useAppServices(fontsReady);
  if (!fontsReady) return null;
  return (
    <LanguageProvider>
      <Look>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false }} />
      </Look>
    </LanguageProvider>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <LanguageProvider>
      <Look>
        <CrashPage onRetry={retry} />
      </Look>
    </LanguageProvider>
  );
}
