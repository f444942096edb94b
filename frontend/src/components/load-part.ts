import { toast } from './toast';

/** Awaits code that a browser fetches on first use. A failed fetch is told, and leaves the screen as it was. */
export function loadPart<Part>(name: string, loading: Promise<Part>): Promise<Part | null> {
  return loading.catch(() => {
    toast({ tone: 'red', message: `Couldn’t load ${name}. Check the connection and try again.` });
    return null;
  });
}
