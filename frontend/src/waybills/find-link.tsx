import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';

/** `/find/<number>` hands its number to the list, which looks it up as it would a scan. */
export function FindLink(): null {
  const { number } = useLocalSearchParams<{ number: string }>();
  useFocusEffect(() => router.dismissTo({ pathname: '/', params: { find: number } }));
  return null;
}
