import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { useEmergencyCall } from '@/hooks/use-hand-off';
import { useLanguage } from '@/hooks/use-language';
import { RuntimeProvider } from '@/providers/runtime/runtime-provider';
import { CrashPage } from '@/providers/ui/base/crash-page';
import { LookProvider } from '@/providers/ui/base/look-provider';
import { useFontsReady } from '@/providers/ui/base/use-fonts-ready';

function App(): ReactNode {
  const fontsReady = useFontsReady();
  const language = useLanguage();
  useAppServices(fontsReady);
  if (!fontsReady) return null;
  return (
    <LookProvider language={language}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }} />
    </LookProvider>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <RuntimeProvider>
      <App />
    </RuntimeProvider>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <LookProvider language={useLanguage()}>
      <CrashPage onRetry={retry} call={useEmergencyCall()} />
    </LookProvider>
  );
}
