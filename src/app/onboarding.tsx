import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useFinishOnboarding, useLaunch } from '@/hooks/use-launch';
import { useLanguageChoice } from '@/hooks/use-settings';
import { OnboardingSteps } from '@/providers/ui/onboarding/onboarding-steps';

export default function OnboardingScreen(): ReactNode {
  const language = useLanguageChoice();
  const launch = useLaunch();
  const finish = useFinishOnboarding();
  if (launch === 'ready') return <Redirect href="/" />;
  return launch === 'onboarding' && <OnboardingSteps language={language} onFinish={finish} />;
}
