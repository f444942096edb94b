import type { Branch } from '@waybills/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { editorIds } from '@/constants/test-ids/editor';
import { Button } from '@/src/components/button';
import { column } from '@/src/components/form-scroll';
import { Header } from '@/src/components/header';
import { EmptyState, ErrorState, LoadingState } from '@/src/components/states';
import { useAppSelector, useCurrentBranch, useIsOffline, useWorkspace } from '@/src/hooks/workspace';
import type { OpenForm } from '@/src/store/open-form';
import { selectBranchById, selectLostBranch } from '@/src/store/select-directory';
import { selectWaybillView } from '@/src/store/select-waybills';
import type { WaybillView } from '@/src/store/waybill-view';

import type { Host } from './editing/actions';
import type { Opening } from './editing/opening';
import { OpenEditor } from './open-editor';

type Props = Host & {
  waybillId: string;
  /** What to start from, given what the device holds of the waybill. Null when that is not enough. */
  open(branch: Branch, view: WaybillView | null, kept: OpenForm | null): Opening | null;
};

/** The server's word on a waybill, asked on opening, after a reconnect and on request. */
function useFreshCopy(id: string): [answer: 'found' | 'missing' | 'unreachable' | null, askAgain: () => void] {
  const { waybills, store } = useWorkspace();
  const offline = useIsOffline();
  const [round, setRound] = useState(0);
  const [answer, setAnswer] = useState<ReturnType<typeof useFreshCopy>[0]>(null);

  useEffect(() => {
    const state = store.getState();
    const held = selectWaybillView(state, id)?.waybill;
    const neverSent = held ? held.version === 0 : state.forms[id]?.base === null;
    if (!neverSent) void waybills.fetch(id).then(setAnswer);
  }, [waybills, store, id, offline, round]);

  return [answer, () => (setAnswer(null), setRound(round + 1))];
}

/** Finds a waybill on the device or the server and opens it, in its own branch only. */
export function FoundEditor({ waybillId, open, ...host }: Props): ReactElement {
  const { branches } = useWorkspace();
  const current = useCurrentBranch();
  const [answer, askAgain] = useFreshCopy(waybillId);
  const [opening, setOpening] = useState<Opening | null>(null);

  const view = useAppSelector((state) => (opening ? null : selectWaybillView(state, waybillId)));
  const kept = useAppSelector((state) => (opening ? null : (state.forms[waybillId] ?? null)));
  const branchId = view?.waybill.branchId ?? kept?.branchId;
  const branch = useAppSelector((state) => selectBranchById(state, branchId));
  const lost = useAppSelector((state) => selectLostBranch(state, branchId));

  // Once open it stays open, whatever becomes of the current branch or the cache.
  if (opening) return <OpenEditor opening={opening} {...host} />;
  const own = branch?.id === current?.id ? branch : (view?.unsynced || kept) && lost;
  const ready = own && open(own, view, kept);
  if (ready) setOpening(ready);

  return (
    <View style={column}>
      {!host.embedded && <Header title="Waybill" onBack={host.onClosed} backTestID={editorIds.back} />}
      {branch && !own ? (
        <EmptyState icon="git-branch-outline" title={`This waybill belongs to ${branch.name} · ${branch.code}`}>
          <Button
            label={`Switch to ${branch.code}`}
            onPress={() => branches.choose(branch.id)}
            testID={editorIds.switchBranch}
          />
        </EmptyState>
      ) : answer === null ? (
        <LoadingState />
      ) : answer === 'unreachable' ? (
        <ErrorState title="Cannot reach the server" message="This waybill is not on this device." onRetry={askAgain} />
      ) : (
        <EmptyState
          icon="help"
          tone="amber"
          title="No such waybill"
          hint="Check the link, or search for its number in the list."
          testID={editorIds.missing}
        />
      )}
    </View>
  );
}
