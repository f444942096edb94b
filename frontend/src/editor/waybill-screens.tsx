import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { goBack } from '@/src/components/go-back';
import { Screen } from '@/src/components/screen';
import { dismissToast } from '@/src/components/toast';
import { useAppSelector, useCurrentBranch, useWorkspace } from '@/src/hooks/workspace';

import { openBlank, openRepeat } from './editing/opening';
import { FoundEditor } from './found-editor';
import { OpenEditor } from './open-editor';
import { WaybillEditor } from './waybill-editor';

export { WaybillEditor };

export function StoredWaybillScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  useEffect(dismissToast, []);
  return (
    <Screen>
      <WaybillEditor waybillId={id} onClosed={goBack} />
    </Screen>
  );
}

export function NewWaybillScreen(): ReactElement {
  const { repeat, after } = useLocalSearchParams<{ repeat?: string; after?: string }>();
  const { numbers } = useWorkspace();
  const branch = useCurrentBranch();
  const method = useAppSelector((state) => state.preferences.defaultMethod);
  const [blank] = useState(() => branch && openBlank(branch, method));

  // The last waybill's toast would stand over this one's fields.
  useEffect(dismissToast, []);
  useEffect(() => {
    if (branch) void numbers.prepare(branch);
  }, [numbers, branch]);

  return (
    <Screen>
      {repeat ? (
        <FoundEditor
          waybillId={repeat}
          embedded={false}
          onClosed={goBack}
          open={(own, view) => view && openRepeat(own, view.waybill)}
        />
      ) : (
        blank && <OpenEditor opening={blank} previousId={after} embedded={false} onClosed={goBack} />
      )}
    </Screen>
  );
}
