import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { finishOnboarding, useLaunch } from '@/hooks/use-launch';
import { useLanguageChoice } from '@/hooks/use-settings';
import { OnboardingSteps } from '@/providers/ui/onboarding/onboarding-steps';

export default function OnboardingScreen(): ReactNode {
  const { beach } = useLocalSearchParams<{ beach?: string }>();
  const language = useLanguageChoice();
  const launch = useLaunch();
  if (launch === 'ready')
    return <Redirect href={beach ? { pathname: '/beach/[id]', params: { id: beach } } : '/'} />;
  return launch === 'onboarding' && <OnboardingSteps language={language} onFinish={finishOnboarding} />;
}
