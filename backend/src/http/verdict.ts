import { Refused, type Verdict } from '@waybills/domain';
import type * as z from 'zod';

/** The input that a judge allowed. A refusal is thrown. */
export function allowed<Input>(verdict: Verdict<Input>): Input {
  if (verdict.kind === 'refused') throw new Refused(verdict.refusal);
  return verdict.input;
}

/** One field of a body that is not judged yet, for the access check that comes first. */
export function peek<Value>(body: unknown, name: string, field: z.ZodType<Value>): Value | undefined {
  return field.safeParse((body as Record<string, unknown> | null | undefined)?.[name]).data;
}
