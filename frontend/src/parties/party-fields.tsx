import { PARTY_TYPES, type Party, type PartyContent, type partyContentSchema } from '@waybills/domain';
import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type * as z from 'zod';

import { partyIds } from '@/constants/test-ids/parties';
import { Card } from '@/src/components/card';
import { Segments } from '@/src/components/choices';
import { Field } from '@/src/components/field';
import { IconButton } from '@/src/components/icon-button';
import { fill, Row } from '@/src/components/row';
import { nextKey, TextField, type TextFieldProps } from '@/src/components/text-field';
import { CityField } from '@/src/editor/pickers/city-field';

import { PARTY_FIELD_NAMES, TYPE_LOOKS } from './party-words';

type PartyForm = z.input<typeof partyContentSchema>;
type TextName = 'name' | 'contact' | 'phone' | 'address';

export function formOfParty(party: Party | null): PartyForm {
  return {
    type: party?.type ?? 'consignor',
    name: party?.name ?? '',
    contact: party?.contact ?? '',
    phone: party?.phone ?? '',
    cityId: party?.cityId ?? null,
    address: party?.address ?? '',
  };
}

const TYPE_OPTIONS = PARTY_TYPES.map((type) => {
  const { name, tone } = TYPE_LOOKS[type];
  return { value: type, label: name, tone, testID: partyIds.type(type) };
});

type Props = { form: UseFormReturn<PartyForm, unknown, PartyContent>; orgId: string; readOnly: boolean };

export function PartyFields({ form: { control, setFocus }, orgId, readOnly }: Props): ReactElement {
  const text = (name: TextName, next: TextName | null, props: Partial<TextFieldProps>): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange, ref }, fieldState }) => (
        <TextField
          ref={ref}
          label={PARTY_FIELD_NAMES[name]}
          value={value ?? ''}
          onChangeText={onChange}
          error={fieldState.error?.message}
          readOnly={readOnly}
          placeholder={readOnly ? '—' : name === 'name' ? 'Company or person' : 'Optional'}
          testID={partyIds.field(name)}
          {...(next && nextKey(() => setFocus(next)))}
          {...props}
        />
      )}
    />
  );

  return (
    <Card>
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <Field label={PARTY_FIELD_NAMES.type}>
            <Segments
              label={PARTY_FIELD_NAMES.type}
              options={TYPE_OPTIONS}
              value={value}
              onChange={onChange}
              readOnly={readOnly}
            />
          </Field>
        )}
      />
      {text('name', 'contact', { autoCapitalize: 'words' })}
      {text('contact', 'phone', { autoCapitalize: 'words' })}
      {text('phone', 'address', { inputMode: 'tel' })}
      <Controller
        control={control}
        name="cityId"
        render={({ field: { value = null, onChange } }) => (
          <Row style={styles.city}>
            <CityField
              label={PARTY_FIELD_NAMES.cityId}
              orgId={orgId}
              cityId={value}
              onChange={onChange}
              readOnly={readOnly}
              testID={partyIds.city}
              style={fill}
            />
            {value && !readOnly ? (
              <IconButton
                icon="close"
                label="Clear the city"
                onPress={() => onChange(null)}
                testID={partyIds.cityClear}
              />
            ) : null}
          </Row>
        )}
      />
      {text('address', null, { multiline: true })}
    </Card>
  );
}

const styles = StyleSheet.create({ city: { alignItems: 'flex-end' } });
