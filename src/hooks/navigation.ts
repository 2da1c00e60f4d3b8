import { router } from 'expo-router';

export function openBeach(id: string): void {
  router.push({ pathname: '/beach/[id]', params: { id } });
}

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
