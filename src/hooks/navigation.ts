import { router } from 'expo-router';

// `navigate` does nothing when its screen is already on top, so a double tap opens it once.

export function openBeach(id: string): void {
  router.navigate({ pathname: '/beach/[id]', params: { id } });
}

export function openMethod(): void {
  router.navigate('/method');
}

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
