import { FACES } from './faces';

// expo-font would restyle the page for each file and poll for its arrival, which nothing here waits for.
for (const [family, url] of Object.entries(FACES)) {
  const face = new FontFace(family, `url("${url}")`, { display: family.startsWith('Inter') ? 'swap' : 'block' });
  document.fonts.add(face);
  face.load().catch(() => undefined);
}

/** A browser swaps fonts in as they arrive. */
export function useFontsReady(): boolean {
  return true;
}
