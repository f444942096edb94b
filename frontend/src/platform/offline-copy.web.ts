/** The copy is fetched after the first screen, so that it does not compete with it. */
const AFTER_LOAD_MS = 500;

/** Lets the web app start without its server. Browsers allow this only over HTTPS and on localhost. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const register = (): void => void navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  addEventListener('load', () => setTimeout(register, AFTER_LOAD_MS));
}
