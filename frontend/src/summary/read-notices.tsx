import { plural } from '@waybills/domain';
import type { ReactElement } from 'react';

import { summaryIds } from '@/constants/test-ids/summary';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { EmptyState, ErrorState, LoadingState } from '@/src/components/states';
import { useIsOffline } from '@/src/hooks/workspace';

import type { DayRead } from './use-day-read';

/** Says why there are no figures yet, or what those below leave out. */
export function ReadNotices({ read }: { read: DayRead<unknown> }): ReactElement {
  const { waiting } = read;
  return (
    <>
      {waiting > 0 && (
        <Notice
          tone="amber"
          message={`Not included yet: ${plural(waiting, 'change')} waiting on this device.`}
          testID={summaryIds.waiting}
        />
      )}
      <Progress read={read} />
    </>
  );
}

function Progress({ read: { value, error, reload } }: { read: DayRead<unknown> }): ReactElement | null {
  const offline = useIsOffline();
  if (error === null) return value === undefined ? <LoadingState /> : null;

  if (value !== undefined) {
    return (
      <Notice tone="amber" title="This may be out of date" message={error} testID={summaryIds.error}>
        {!offline && <Button kind="washed" tone="amber" icon="refresh" label="Try again" onPress={reload} />}
      </Notice>
    );
  }
  return offline ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="amber"
      title="The summary needs the server"
      hint="It adds up every device’s waybills, and will appear here once you are back online."
      testID={summaryIds.error}
    />
  ) : (
    <ErrorState title="Could not load the summary" message={error} onRetry={reload} testID={summaryIds.error} />
  );
}
