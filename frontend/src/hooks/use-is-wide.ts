import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { size } from '@/src/theme';

function subscribe(changed: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', changed);
  return () => subscription.remove();
}

/** True where the sidebar and two panes fit. It redraws its caller only when the answer changes. */
export function useIsWide(): boolean {
  return useSyncExternalStore(subscribe, () => Dimensions.get('window').width >= size.wideScreen);
}
