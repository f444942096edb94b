import { afterPaint } from './after-paint';

/** The inputs whose text the app has not heard of yet, each with the call that tells it. */
const untold = new Map<unknown, () => void>();

export function tellTypedText(): void {
  const calls = [...untold.values()];
  untold.clear();
  calls.forEach((tell) => tell());
}

// Whatever the user does next must find the text in place. More letters may wait, so a scanner's burst is told once.
for (const type of ['pointerdown', 'click', 'focusout', 'visibilitychange'])
  addEventListener(type, tellTypedText, true);
addEventListener('keydown', ({ key }) => key?.length === 1 || tellTypedText(), true);

export function tellAfterPaint(input: unknown, tell: () => void): void {
  if (untold.size === 0) afterPaint(tellTypedText);
  untold.set(input, tell);
}

export function hasUntoldText(input: unknown): boolean {
  return untold.has(input);
}
