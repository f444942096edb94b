import type { ReactElement } from 'react';

import { editorIds } from '@/constants/test-ids/editor';
import { Button } from '@/src/components/button';

export function DiscardButton({ onPress }: { onPress(): void }): ReactElement {
  return <Button kind="washed" tone="red" label="Discard my changes" onPress={onPress} testID={editorIds.discard} />;
}
