import { dotted } from '@waybills/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { settingsIds } from '@/constants/test-ids/settings';
import { useSwitchBranch } from '@/src/branches/use-switch-branch';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { confirm } from '@/src/components/confirm';
import { Pill } from '@/src/components/pill';
import { fill, Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { toast } from '@/src/components/toast';
import { useAppSelector, useCurrentBranch, useIsOffline, useWorkspace } from '@/src/hooks/workspace';
import { mayBeAccepted, type PendingOp } from '@/src/store/pending-op';
import { selectBranchById, selectLostBranch } from '@/src/store/select-directory';
import { selectWaybillView } from '@/src/store/select-waybills';

import { actionOf, attemptsOf, standingOf } from './queue-words';
import { UnsentCopy } from './unsent-copy';

/** All that waits for one waybill or party. */
export function QueueItem({ recordId }: { recordId: string }): ReactElement | null {
  const ops = useAppSelector((state) => state.queue[recordId]?.ops);
  return ops?.[0] ? <Changes first={ops[0]} ops={ops} /> : null;
}

function Changes({ first, ops }: { first: PendingOp; ops: PendingOp[] }): ReactElement {
  const { recordId } = first;
  const { queue } = useWorkspace();
  const switchBranch = useSwitchBranch();
  const offline = useIsOffline();
  const current = useCurrentBranch();
  const retry = useAppSelector((state) => state.retries[recordId]);
  const view = useAppSelector((state) => selectWaybillView(state, recordId));
  const branch = useAppSelector((state) => selectBranchById(state, first.branchId ?? undefined));
  const lost = useAppSelector((state) => selectLostBranch(state, first.branchId));
  const [reading, setReading] = useState(false);

  const waybill = view?.attention?.mine ?? view?.waybill;
  const party = ops.filter((op) => op.entity === 'party').at(-1)?.payload;
  const record = party ?? waybill;
  const title = party?.name ?? waybill?.number ?? waybill?.consigneeName ?? 'Waybill with no number';
  const place = branch ?? lost;
  const where = party ? 'Address book' : dotted(place?.code, place?.name, !branch && 'no access');

  /** A record that no editor here can open is still shown, so that nothing typed is out of reach. */
  async function open(): Promise<void> {
    if (party && party.orgId === current?.orgId) router.navigate(`/party/${recordId}`);
    else if (!branch) setReading(true);
    else if (await switchBranch(branch.id)) router.navigate(`/waybill/${recordId}`);
  }

  async function discard(): Promise<void> {
    const mayHaveArrived = mayBeAccepted(first)
      ? ' An earlier attempt may have reached the server; if so, that stays.'
      : '';
    const agreed = await confirm({
      title: `Discard the changes to ${title}?`,
      message: `They will not be sent, and cannot be brought back.${mayHaveArrived}`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      danger: true,
    });
    const failure = agreed && (await queue.discard(recordId));
    if (failure) toast({ tone: 'red', message: failure.message });
  }

  return (
    <Card role="group" aria-label={title} testID={settingsIds.queueItem}>
      <Row>
        <View style={fill}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="secondary">
            {where}
          </Text>
        </View>
        <Pill {...standingOf(first, retry, offline)} />
      </Row>
      {ops.map((op) => (
        <View key={op.id}>
          <Text>{`${actionOf(op)} · ${attemptsOf(op)}`}</Text>
          {op.lastError && <Text color={op.refusal ? 'red' : 'amber'}>{op.lastError}</Text>}
        </View>
      ))}
      <Row wrap>
        <Button
          kind="washed"
          icon="refresh"
          label="Retry"
          onPress={() => queue.retry(recordId)}
          testID={settingsIds.queueRetry}
        />
        <Button kind="washed" tone="neutral" label="Open" onPress={open} testID={settingsIds.queueOpen} />
        <Button kind="plain" tone="red" label="Discard" onPress={discard} testID={settingsIds.queueDiscard} />
      </Row>
      {reading && record && (
        <UnsentCopy title={title} subtitle={where} record={record} onClose={() => setReading(false)} />
      )}
    </Card>
  );
}
