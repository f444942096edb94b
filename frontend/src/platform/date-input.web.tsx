import type { ReactElement } from 'react';

import { colors, radius, size, space, type } from '@/src/theme';

import type { DateInputProps } from './date-input';

export function DateInput({ label, value, onChange, readOnly, testID }: DateInputProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      data-testid={testID}
      value={value}
      max="9999-12-31"
      readOnly={readOnly}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...style, color: readOnly ? colors.secondary : colors.text }}
    />
  );
}

const style = {
  ...type.field,
  flex: 1,
  minWidth: 0,
  height: size.touch,
  padding: `0 ${space.md}px`,
  border: 0,
  borderRadius: radius.field,
  background: 'none',
  colorScheme: 'dark',
};
