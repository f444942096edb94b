import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, radius, space } from '@/src/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

type Props = TextFieldProps & { value: string; onChangeText(text: string): void };

export function SearchBar({ accessory, ...field }: Props): ReactElement {
  return (
    <TextField
      hideLabel
      autoCapitalize="none"
      enterKeyHint="search"
      placeholder={field.label}
      {...field}
      boxStyle={styles.box}
      inputStyle={styles.input}
      leading={
        <View style={styles.magnifier}>
          <Icon name="search" size={16} color="faint" />
        </View>
      }
      accessory={
        <>
          {field.value !== '' && (
            <IconButton bare icon="close-circle" label="Clear search" onPress={() => field.onChangeText('')} />
          )}
          {accessory}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.row, backgroundColor: colors.card },
  input: { fontFamily: fonts.regular, paddingHorizontal: space.sm },
  magnifier: { paddingLeft: space.md },
});
