import { tellTypedText } from './typed-text.web';

let onBackWhileGuarded: ((event: PopStateEvent) => unknown) | null = null;

// A window calls its listeners in the order they were added, so this module is loaded before the router.
addEventListener('popstate', tellTypedText);
addEventListener('popstate', (event) => onBackWhileGuarded?.(event));

export function guardPageExit(ask: () => Promise<boolean>): () => void {
  const watching = new AbortController();
  const options = { capture: true, signal: watching.signal };
  const here = { state: history.state, url: location.href };

  // The address has already changed, and the router would leave it so even if the user chose to stay.
  async function onBack(event: PopStateEvent): Promise<void> {
    event.stopImmediatePropagation();
    history.pushState(here.state, '', here.url);
    if (!(await ask())) return;
    watching.abort();
    history.back();
  }

  addEventListener('beforeunload', (event) => event.preventDefault(), options);
  onBackWhileGuarded = (event) => watching.signal.aborted || onBack(event);
  return () => watching.abort();
}
