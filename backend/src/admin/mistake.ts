import type { Refusal } from '@waybills/domain';

/** Something that the operator can mend. The command prints its message with no stack trace, and exits with 1. */
export class Mistake extends Error {}

/** A refusal in words, a line for each field. */
export function refusalLines({ fields, message }: Refusal): string[] {
  return fields ? Object.entries(fields).map(([path, problem]) => `${path.split('.')[0]}: ${problem}`) : [message];
}
