import {
  credentialsSchema,
  invalid,
  LIMITS,
  plainText,
  problemsOf,
  Refused,
  requiredText,
  ROLES,
} from '@waybills/domain';
import * as z from 'zod';

// What a directory record must look like, whether it comes from a command, a CSV file or the wider system.

const SHORTEST_PASSWORD = 8;

/** Codes are kept in capitals, so that they are unique whatever case they were typed in. */
export const codeOf = (typed: string): string => plainText(typed).toUpperCase();

const codeField = (pattern: RegExp, rule: string): z.ZodString =>
  z.string('Enter a code').overwrite(codeOf).regex(pattern, rule);

/** A branch's code starts its waybill numbers, which hold nothing else but digits and a hyphen. */
const branchCodeField = codeField(/^[A-Z0-9]{1,8}$/, 'A branch code is 1 to 8 letters or digits');
const cityCodeField = codeField(/^[A-Z0-9-]{1,16}$/, 'A city code is 1 to 16 letters, digits or hyphens');

export const nameField = requiredText(LIMITS.name, 'Enter a name');
const emailField = credentialsSchema.shape.email.refine(
  (email) => /^[^\s@,;<>]+@[^\s@,;<>]+$/.test(email),
  'Use one e-mail address, like name@example.com',
);
export const passwordField = credentialsSchema.shape.password.min(
  SHORTEST_PASSWORD,
  `A password needs at least ${SHORTEST_PASSWORD} characters`,
);

export const organizationInputSchema = z.object({
  name: nameField,
  printHeader: requiredText(LIMITS.address, 'Enter the text that heads printouts'),
});
export type OrganizationInput = z.infer<typeof organizationInputSchema>;

export const cityInputSchema = z.object({ code: cityCodeField, name: nameField });
export type CityInput = z.infer<typeof cityInputSchema>;

export const branchInputSchema = z.object({
  code: branchCodeField,
  name: nameField,
  city: requiredText(LIMITS.name, 'Enter a city').describe('A city’s code, or its name'),
});
export type BranchInput = z.infer<typeof branchInputSchema>;

export const membershipInputSchema = z.object({
  email: emailField,
  role: z.enum(ROLES, `Must be one of ${ROLES.join(', ')}`),
  branches: z.array(branchCodeField, 'Must be a list').optional().describe('Branch codes; kept when left out'),
});
export type MembershipInput = z.infer<typeof membershipInputSchema>;

export const userInputSchema = membershipInputSchema.extend({
  name: nameField,
  password: passwordField.optional().describe('Sets the password, and signs the user out everywhere'),
  disabled: z.boolean('Must be true or false').optional(),
});
export type UserInput = z.infer<typeof userInputSchema>;

/** `SH01, HZ01` or `SH01 HZ01`, as typed in an option or a cell. */
export function splitCodes(text: string): string[] {
  return plainText(text).match(/[^\s,;|/、]+/g) ?? [];
}

export function checked<Input>(schema: z.ZodType<Input>, given: unknown): Input {
  const parsed = schema.safeParse(given);
  if (!parsed.success) throw new Refused(invalid(problemsOf(parsed.error)));
  return parsed.data;
}
