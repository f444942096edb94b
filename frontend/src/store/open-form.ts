import { waybillSchema, type WaybillForm } from '@waybills/domain';
import * as z from 'zod';

const linesOfText = z.array(z.record(z.string(), z.string()));
const formShape = z.object({ cargoLines: linesOfText, ledgerLines: linesOfText }).catchall(z.string());

/** An editor's text as it was last typed, kept so that a crash or reload loses none of it. */
export const openFormSchema = z.object({
  /** The id of the waybill, saved or not. */
  id: z.string(),
  branchId: z.string(),
  form: z.custom<WaybillForm>((form) => formShape.safeParse(form).success),
  /** The waybill that the typing started from; null for a new one. */
  base: waybillSchema.nullable(),
  keptAt: z.number(),
});
export type OpenForm = z.infer<typeof openFormSchema>;
