import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/src/platform/tap';
import { space } from '@/src/theme';

import { Field, fieldBox, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = FieldProps & {
  value: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  readOnly?: boolean;
  onPress(): void;
  ref?: Ref<Pick<View, 'focus' | 'measureLayout'>>;
};

/** Looks like a text field, and opens a list to choose from. */
export function PickerField({ value, placeholder, icon, readOnly, onPress, ref, ...field }: Props): ReactElement {
  const shown = value || (readOnly ? '—' : placeholder);
  const frame = useRef<View>(null);
  const button = useRef<Pick<View, 'focus'>>(null);
  useImperativeHandle(
    ref,
    () => ({
      focus: () => button.current?.focus(),
      measureLayout: (...args) => frame.current?.measureLayout(...args),
    }),
    [],
  );
  return (
    <Field {...field}>
      <View ref={frame} collapsable={false}>
        <Tap
          ref={button}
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
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, paddingHorizontal: space.md },
  value: { flex: 1 },
});
