import { foldText, type City } from '@waybills/domain';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/src/hooks/workspace';
import { selectCities } from '@/src/store/select-directory';

import { PickerSheet } from './picker-sheet';

type Props = { title: string; orgId: string; chosenId: string | null; onPick(city: City): void; onClose(): void };

/** A whole code or name first, then those that start with the text, then those that hold it. */
function findCities(cities: readonly City[], typed: string): City[] {
  const text = foldText(typed);
  const rankOf = (key: string): number => (key === text ? 0 : key.startsWith(text) ? 1 : key.includes(text) ? 2 : 3);
  return cities
    .map((city) => ({ city, rank: Math.min(rankOf(foldText(city.name)), rankOf(foldText(city.code))) }))
    .filter(({ rank }) => rank < 3)
    .sort((a, b) => a.rank - b.rank)
    .map(({ city }) => city);
}

export function CityPicker({ title, orgId, chosenId, onPick, onClose }: Props): ReactElement {
  const cities = useAppSelector((state) => selectCities(state, orgId));
  return (
    <PickerSheet
      title={title}
      searchLabel="Search by city or code"
      find={(typed) => findCities(cities, typed)}
      describe={({ id, name, code }) => ({ title: name, detail: code, chosen: id === chosenId })}
      emptyHint={
        cities.length > 0
          ? 'Try its code, or ask your administrator to add the city.'
          : 'This device has no cities yet. Connect once to load them.'
      }
      onPick={onPick}
      onClose={onClose}
    />
  );
}
