import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate, localDate, localNoon, type LocalDate } from '@waybills/domain';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { colors, size, space, type } from '@/src/theme';

export type DateInputProps = {
  label: string;
  /** Empty for no date. */
  value: LocalDate;
  onChange(date: LocalDate): void;
  readOnly?: boolean;
  testID?: string;
};

/** The system's date picker: a dialog on Android, a calendar that unfolds in place on iOS. */
export function DateInput({ label, value, onChange, readOnly, testID }: DateInputProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const shown = value ? formatDate(value) : 'Choose a date';
  const picker = {
    mode: 'date',
    value: value ? localNoon(value) : new Date(),
    onValueChange(_event: unknown, picked: Date): void {
      setUnfolded(false);
      onChange(localDate(picked));
    },
  } as const;

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setUnfolded(!unfolded);
  }

  return (
    <View style={styles.fill}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        disabled={readOnly}
        onPress={open}
        testID={testID}
        style={styles.button}
      >
        <Text style={[styles.text, (!value || readOnly) && styles.muted]}>{shown}</Text>
      </Pressable>
      {unfolded && <DateTimePicker {...picker} display="inline" themeVariant="dark" accentColor={colors.green} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  button: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.md },
  text: { ...type.field, color: colors.text },
  muted: { color: colors.secondary },
});
