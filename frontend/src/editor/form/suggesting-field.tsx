import type { WaybillForm } from '@waybills/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useEditor } from './editor-context';
import type { TextPath } from './field-order';
import { FormField, type FormFieldProps } from './form-field';
import { useSuggestionKeys } from './suggestion-keys';
import { SuggestionStrip } from './suggestion-strip';
import { useWaybillForm } from './use-field';

type Props = FormFieldProps & {
  /** Asked only while the field has the focus. */
  suggest(typed: string): readonly string[];
};

/** A field that offers words inside its own box, beside the text. Give it a whole line. */
export function SuggestingField({ suggest, ...field }: Props): ReactElement {
  const { fields, readOnly } = useEditor();
  const form = useWaybillForm();
  const typed = useWatch<WaybillForm, TextPath>({ name: field.path });
  const [focused, setFocused] = useState(false);

  const words = focused && !readOnly && !field.readOnly ? suggest(typed).filter((word) => word !== typed) : [];
  const suggestions = words.map((label) => ({
    label,
    pick() {
      form.setValue(field.path, label);
      fields.focusAfter(field.path);
    },
  }));
  const keys = useSuggestionKeys();

  return (
    <FormField
      {...field}
      keys={keys}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      accessory={
        suggestions.length > 0 && (
          <SuggestionStrip suggestions={suggestions} keys={keys} testID={field.testID} style={styles.strip} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ strip: { maxWidth: '62%' } });
