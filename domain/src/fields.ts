import * as z from 'zod';

import { tooLarge, type Scale } from './decimal';
import { LIMITS } from './limits';
import { measureOf, PACKAGES, unitsOf } from './measures';
import { MONEY } from './money';
import { phoneProblem } from './phone';
import { plainText } from './text';

/** What is wrong, in plain words, by field path such as `cargoLines.0.packages`. */
export type Problems = Record<string, string>;

type TextField<Output> = z.ZodType<Output, string>;
type OptionalField<Value> = z.ZodType<Value | null, Value | null | undefined>;
type TextRule = { tidy?: (text: string) => string; problem?: (text: string) => string | null };

// Control characters and half surrogate pairs cannot be printed, and PostgreSQL cannot store them all.
const UNPRINTABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]/u;

function textProblem(text: string, max: number): string | null {
  if (text.length > max && (text.length > 2 * max || Array.from(text).length > max)) {
    return `Too long: the limit is ${max} characters`;
  }
  return UNPRINTABLE.test(text) ? 'Holds a hidden control character; retype it' : null;
}

function text(max: number, { tidy = (typed) => typed.trim(), problem }: TextRule): z.ZodString {
  return z
    .string('Must be text')
    .overwrite(tidy)
    .check(({ value, issues }) => {
      const message = value === '' ? null : (textProblem(value, max) ?? problem?.(value));
      if (message) issues.push({ code: 'custom', message, input: value });
    });
}

export function requiredText(max: number, whenBlank: string, rule: TextRule = {}): TextField<string> {
  return text(max, rule).min(1, whenBlank);
}

/** Left out, null and blank all mean absent. */
export function optionalText(max: number, rule: TextRule = {}): OptionalField<string> {
  return text(max, rule)
    .nullish()
    .transform((value) => value || null);
}

export function optional<Value>(field: z.ZodType<Value, Value>): OptionalField<Value> {
  return field.nullish().transform((value) => value ?? null);
}

/** Left out and null both mean zero. */
function wholeUnits(scale: Scale, notWhole: string): z.ZodType<number, number | null | undefined> {
  return z
    .number(notWhole)
    .min(0, 'Cannot be negative')
    .max(scale.maxUnits, tooLarge(scale))
    .int(notWhole)
    .nullish()
    .transform((value) => value ?? 0);
}

export function measureField(scale: Scale): OptionalField<number> {
  return optional(
    z
      .number('Must be a number')
      .min(0, 'Cannot be negative')
      .max(measureOf(scale.maxUnits, scale), tooLarge(scale))
      .refine((value) => measureOf(unitsOf(value, scale), scale) === value, `Use at most ${scale.places} decimals`),
  );
}

export const idField = z
  .string('Must be an id')
  .regex(/^[\w.:-]{1,64}$/, 'Must be an id of 1 to 64 letters, digits or - _ . :');
export const uuidField = z.guid('Must be a UUID').toLowerCase();
export const versionField = z
  .int('Must be a whole number; 0 creates')
  .min(0, 'Cannot be negative')
  .max(2 ** 31 - 2);
export const dateField = z.iso
  .date({ error: 'Use a real date, as YYYY-MM-DD', abort: true })
  .refine((date) => date.startsWith('20'), 'Use a date from 2000 to 2099');
export const centsField = wholeUnits(MONEY, 'Must be a whole number of cents');
export const packagesField = wholeUnits(PACKAGES, 'Must be a whole number');
export const phoneField = optionalText(LIMITS.name, { tidy: plainText, problem: phoneProblem });

/** The first problem of each field. */
export function problemsOf(error: z.ZodError): Problems {
  const problems: Problems = {};
  for (const { path, message } of error.issues) problems[path.join('.') || 'body'] ??= message;
  return problems;
}
