import type { ReactElement, Ref } from 'react';
import { StyleSheet, type View } from 'react-native';

import { Box } from '@/src/platform/box';
import { space } from '@/src/theme';

import { Field, fieldBox, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Tap } from './tap';
import { Text } from './text';

type Props = FieldProps & {
  value: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  readOnly?: boolean;
  onPress(): void;
  ref?: Ref<Box>;
};

/** Looks like a text field, and opens a list to choose from. */
export function PickerField({ value, placeholder, icon, readOnly, onPress, ref, ...field }: Props): ReactElement {
  const shown = value || (readOnly ? '—' : placeholder);
  return (
    <Field {...field}>
      <Tap
        ref={ref}
        aria-label={`${field.label}: ${shown}`}
        disabled={readOnly}
        onPress={onPress}
        testID={field.testID}
        style={[fieldBox({ invalid: !!field.error, readOnly }), styles.box]}
      >
        {icon && <Icon name={icon} size={16} color={readOnly ? 'faint' : 'green'} />}
        <Text
          variant="field"
          color={!value ? 'faint' : readOnly ? 'secondary' : 'text'}
          numberOfLines={1}
          style={styles.value}
        >
          {shown}
        </Text>
        {!readOnly && <Icon name="chevron-down" size={16} color="faint" />}
      </Tap>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, paddingHorizontal: space.md },
  value: { flex: 1 },
});
