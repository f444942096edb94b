import { useState, type ReactElement } from 'react';

import { printIds } from '@/constants/test-ids/print';
import { Segments } from '@/src/components/choices';
import { FieldError } from '@/src/components/field';
import { FormScroll } from '@/src/components/form-scroll';
import { Notice } from '@/src/components/notice';
import { Section } from '@/src/components/section';
import { ToggleRow } from '@/src/components/toggle-row';

import { CodesPreview } from './codes-preview';
import type { Paper } from './paper/paper';
import { buildPrintSet } from './paper/print-set';
import { COPY_COUNTS, PART_FACTS, PARTS, type Part } from './parts';
import { PrintActions } from './print-actions';
import { PrintHelp } from './print-help';
import { usePrinting } from './use-printing';

const COPY_OPTIONS = COPY_COUNTS.map((count) => ({ value: count, label: `${count}`, testID: printIds.copies(count) }));

export function PrintForm({ paper, onDone }: { paper: Paper; onDone(): void }): ReactElement {
  const [parts, setParts] = useState<readonly Part[]>(PARTS);
  const [copies, setCopies] = useState(1);
  const printing = usePrinting(onDone);
  const { waybill, watermarks } = paper;
  const inTrouble = printing.step.kind === 'notPrinted' || printing.step.kind === 'failed';

  return (
    <>
      {/* After trouble the page starts again from its top, where the help then stands open. */}
      <FormScroll key={String(inTrouble)}>
        {inTrouble ? <PrintHelp startsOpen /> : <CodesPreview waybill={waybill} />}
        {watermarks.length > 0 && (
          <Notice
            tone="amber"
            icon="water-outline"
            message={`Each page will be marked ${watermarks.join(' and ')}.`}
            testID={printIds.marks}
          />
        )}
        <Section title="Parts">
          {PARTS.map((part) => (
            <ToggleRow
              key={part}
              label={PART_FACTS[part].name}
              hint={PART_FACTS[part].purpose}
              value={parts.includes(part)}
              onChange={(ticked) => setParts(ticked ? [...parts, part] : parts.filter((other) => other !== part))}
              testID={printIds.part(part)}
            />
          ))}
          {parts.length === 0 && <FieldError>Tick at least one part</FieldError>}
        </Section>
        <Section bare title="Copies per part">
          <Segments<number> label="Copies per part" options={COPY_OPTIONS} value={copies} onChange={setCopies} />
        </Section>
        {!inTrouble && <PrintHelp />}
      </FormScroll>
      <PrintActions
        printing={printing}
        count={parts.length * copies}
        onPrint={() => printing.print(waybill, buildPrintSet(paper, parts, copies))}
      />
    </>
  );
}
