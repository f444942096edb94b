import { useState, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';

import type { FieldProps } from '@/src/components/field';
import { PickerField } from '@/src/components/picker-field';
import { useAppSelector } from '@/src/hooks/workspace';
import { selectCitiesById } from '@/src/store/select-directory';

import { CityPicker } from './city-picker';

type Props = FieldProps & {
  orgId: string;
  cityId: string | null;
  onChange(cityId: string): void;
  readOnly?: boolean;
  ref?: Ref<View>;
};

export function CityField({ orgId, cityId, onChange, ...field }: Props): ReactElement {
  const name = useAppSelector((state) => cityId && (selectCitiesById(state).get(cityId)?.name ?? 'Unknown city'));
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField {...field} value={name} placeholder="Choose" onPress={() => setPicking(true)} />
      {picking && (
        <CityPicker
          title={field.label}
          orgId={orgId}
          chosenId={cityId}
          onPick={({ id }) => {
            setPicking(false);
            onChange(id);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
