import { Mistake } from '../admin/mistake';
import type { Writer } from '../db';
import { inOrganization, type OrgOption } from './context';

export type Verb = 'add' | 'change';

type Steps<Stored> = {
  find(writer: Writer, orgId: string): Promise<Stored | undefined>;
  save(writer: Writer, orgId: string, stored: Stored | undefined): Promise<unknown>;
};

/** `add` never overwrites and `change` never creates, so a mistyped code does neither by accident. */
export function addOrChange<Stored>(verb: Verb, what: string, options: OrgOption, steps: Steps<Stored>): Promise<void> {
  return inOrganization(options, async (db, org) => {
    await db.write(async (writer) => {
      const stored = await steps.find(writer, org.id);
      if (stored && verb === 'add') throw new Mistake(`${org.name} already has ${what}. Use “change”.`);
      if (!stored && verb === 'change') throw new Mistake(`${org.name} has no ${what}. Use “add”.`);
      await steps.save(writer, org.id, stored);
    });
    console.log(`${verb === 'add' ? 'Added' : 'Saved'} ${what}.`);
  });
}
