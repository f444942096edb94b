import { afterPaint } from './after-paint';

/** For each input, the call that tells the app its text. */
const tellers = new WeakMap<EventTarget, () => void>();

/** The inputs whose text the app has not heard of yet. */
const untold = new Set<EventTarget>();

export function setTeller(input: EventTarget, tell: () => void): void {
  tellers.set(input, tell);
}

export function hasUntoldText(input: EventTarget): boolean {
  return untold.has(input);
}

export function tellTypedText(): void {
  const inputs = [...untold];
  untold.clear();
  inputs.forEach((input) => tellers.get(input)?.());
}

/** A key that only changes the text, unlike Enter, Tab, Escape or an arrow. */
const edits = ({ key }: KeyboardEvent): boolean => key?.length === 1 || key === 'Backspace';

/** Such a key raises five events before its letter is painted, and React would walk its whole tree for each. */
function keepFromReact(event: Event): boolean {
  const isOurs = tellers.has(event.target!);
  if (isOurs) event.stopPropagation();
  return isOurs;
}

function onInput(event: Event): void {
  if (!keepFromReact(event)) return;
  if (untold.size === 0) afterPaint(tellTypedText);
  untold.add(event.target!);
}

addEventListener('input', onInput, true);
addEventListener('textInput', keepFromReact, true);
for (const type of ['keypress', 'keyup'] as const)
  addEventListener(type, (event) => edits(event) && keepFromReact(event), true);

// Whatever the user does next must find the text in place. More letters may wait, so a scanner's burst is told once.
for (const type of ['pointerdown', 'click', 'focusout', 'visibilitychange'])
  addEventListener(type, tellTypedText, true);
addEventListener('keydown', (event) => (edits(event) ? keepFromReact(event) : tellTypedText()), true);
