import { addDays, dateField, type LocalDate } from '@waybills/domain';
import { useState, type ReactElement } from 'react';

import { summaryIds } from '@/constants/test-ids/summary';
import { DateField } from '@/src/components/date-field';
import { IconButton } from '@/src/components/icon-button';
import { fill, Row } from '@/src/components/row';

type Props = { date: LocalDate; onChange(date: LocalDate): void };

export function DayStepper({ date, onChange }: Props): ReactElement {
  // A date typed in a browser passes through blanks and years like 0002 on its way.
  const [unfinished, setUnfinished] = useState<{ text: string; error: string } | null>(null);

  function choose(text: string): void {
    const error = dateField.safeParse(text).error && 'Choose a date from 2000 to 2099';
    setUnfinished(error ? { text, error } : null);
    if (!error) onChange(text);
  }

  return (
    <Row>
      <IconButton
        icon="arrow-back"
        label="Previous day"
        onPress={() => choose(addDays(date, -1))}
        testID={summaryIds.previousDay}
      />
      <DateField
        label="Day"
        hideLabel
        value={unfinished?.text ?? date}
        error={unfinished?.error}
        onChange={choose}
        testID={summaryIds.date}
        style={fill}
      />
      <IconButton
        icon="arrow-forward"
        label="Next day"
        onPress={() => choose(addDays(date, 1))}
        testID={summaryIds.nextDay}
      />
    </Row>
  );
}
