/** The one form in which instants are stored, so that they sort as text. */
export function instantOf(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}
