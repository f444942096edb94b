import { useEffect } from 'react';

import { lazyScreen } from '@/src/components/lazy-screen';
import { afterPaint } from '@/src/platform/after-paint';

// Only the waybill list is in the web app's first bundle. Screens that share code come from one module, because
// whatever two lazy modules share is moved into that first bundle.
const editor = (): Promise<typeof import('@/src/editor/waybill-screens')> => import('@/src/editor/waybill-screens');
const summary = (): Promise<typeof import('@/src/summary/screens')> => import('@/src/summary/screens');
const parties = (): Promise<typeof import('@/src/parties/screens')> => import('@/src/parties/screens');

export const NewWaybillScreen = lazyScreen(async () => (await editor()).NewWaybillScreen);
export const StoredWaybillScreen = lazyScreen(async () => (await editor()).StoredWaybillScreen);
export const WaybillEditor = lazyScreen(async () => (await editor()).WaybillEditor);
export const SummaryScreen = lazyScreen(async () => (await summary()).SummaryScreen);
export const FigureScreen = lazyScreen(async () => (await summary()).FigureScreen);
export const PartiesScreen = lazyScreen(async () => (await parties()).PartiesScreen);
export const PartyScreen = lazyScreen(async () => (await parties()).PartyScreen);
export const SettingsScreen = lazyScreen(async () => (await import('@/src/settings/settings-screen')).SettingsScreen);
export const SignInScreen = lazyScreen(async () => (await import('@/src/auth/sign-in-screen')).SignInScreen);

const PRELOAD_AFTER_MS = 200;

/** Fetches the other screens once the first is painted, so that they open at once, and also after the Wi-Fi has gone. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    const screens = [
      NewWaybillScreen,
      StoredWaybillScreen,
      WaybillEditor,
      SettingsScreen,
      PartiesScreen,
      PartyScreen,
      SummaryScreen,
      FigureScreen,
      SignInScreen,
    ];
    let timer: ReturnType<typeof setTimeout> | undefined;
    const cancel = afterPaint(() => {
      timer = setTimeout(() => screens.forEach((screen) => screen.preload()), PRELOAD_AFTER_MS);
    });
    return () => {
      cancel();
      clearTimeout(timer);
    };
  }, []);
}
