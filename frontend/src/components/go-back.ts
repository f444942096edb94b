import { router } from 'expo-router';

/** Leaves a screen. One that a link opened may have nothing behind it, and gives way to its tab. */
export function goBack(tab: '/' | '/parties' = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(tab);
}
