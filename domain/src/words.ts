/** `1 change`, `2 changes`. */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** The facts that are there, in one line: `Shanghai · 021 5555 0100`. */
export function dotted(...facts: (string | false | 0 | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
