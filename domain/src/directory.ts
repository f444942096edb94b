import * as z from 'zod';

export const ROLES = ['clerk', 'supervisor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const organizationSchema = z.object({ id: z.string(), name: z.string(), printHeader: z.string() });
export type Organization = z.infer<typeof organizationSchema>;

export const branchSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  code: z.string(),
  name: z.string(),
  cityId: z.string(),
});
export type Branch = z.infer<typeof branchSchema>;

export const citySchema = z.object({ id: z.string(), orgId: z.string(), name: z.string(), code: z.string() });
export type City = z.infer<typeof citySchema>;

export const userSchema = z.object({ id: z.string(), email: z.string(), name: z.string() });
export type User = z.infer<typeof userSchema>;

const membershipSchema = z.object({
  userId: z.string(),
  orgId: z.string(),
  branchIds: z.array(z.string()),
  role: z.enum(ROLES),
});
export type Membership = z.infer<typeof membershipSchema>;

/** Who is signed in, and where they may work. */
export const profileSchema = z.object({
  user: userSchema,
  memberships: z.array(membershipSchema),
  organizations: z.array(organizationSchema),
});
export type Profile = z.infer<typeof profileSchema>;
