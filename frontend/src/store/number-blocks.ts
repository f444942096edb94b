import { leaseSchema } from '@waybills/domain';
import * as z from 'zod';

/** It belongs to the installation, and outlives sign-out. Newest first. */
export const blocksSchema = z.object({
  leases: z.array(leaseSchema),
  counters: z.array(z.object({ date: z.string(), block: z.number(), used: z.number() })),
});
export type Blocks = z.infer<typeof blocksSchema>;
