import { formatDate, formatMoney } from '@waybills/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { waybillIds } from '@/constants/test-ids/waybills';
import { Badge } from '@/src/components/badge';
import type { IconName } from '@/src/components/icon';
import { StatusPill } from '@/src/components/pill';
import { fill } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { washes } from '@/src/components/wash';
import { useAppSelector } from '@/src/hooks/workspace';
import { Box } from '@/src/platform/box';
import { Tap } from '@/src/platform/tap';
import { selectCitiesById } from '@/src/store/select-directory';
import type { WaybillView } from '@/src/store/waybill-view';
import { radius, size, space, tones, type Tone } from '@/src/theme';

type Props = {
  view: WaybillView;
  selected?: boolean;
  onOpen(id: string): void;
  /** Offered on a waybill that was submitted. */
  onRepeat?(id: string): void;
};

function syncMark({ unsynced, attention }: WaybillView): { icon: IconName; tone: Tone; words?: string } {
  if (attention) return { icon: 'alert', tone: 'red', words: `Needs attention: ${attention.refusal.message}` };
  if (unsynced) return { icon: 'cloud-upload-outline', tone: 'amber', words: 'Unsynced' };
  return { icon: 'arrow-forward', tone: 'green' };
}

/** Fills a list's cell. It brings the page's side margins and the gap below it. */
export const WaybillRow = memo(function WaybillRow({ view, selected, onOpen, onRepeat }: Props): ReactElement {
  const { id, number, date, status, totalCents, consigneeName, originCityId, destCityId, submittedOn } = view.waybill;
  const cities = useAppSelector(selectCitiesById);
  const route = [originCityId, destCityId].map((cityId) => cities.get(cityId ?? '')?.name ?? '…').join(' → ');
  const mark = syncMark(view);
  const repeatable = onRepeat && submittedOn !== null;

  return (
    <>
      <Tap
        aria-current={selected}
        onPress={() => onOpen(id)}
        testID={waybillIds.row(number ?? id)}
        style={[styles.row, washes[selected ? 'green' : 'neutral']]}
      >
        <Badge icon={mark.icon} tone={mark.tone} size={32} />
        <Box style={fill}>
          <Box style={styles.top}>
            <Text variant="rowTitle" color={number ? 'text' : 'secondary'} numberOfLines={2} style={fill}>
              {number ?? 'No number yet'}
            </Text>
            <Text
              variant="figure"
              color={status === 'voided' ? 'faint' : 'text'}
              style={status === 'voided' && styles.struck}
            >
              {formatMoney(totalCents)}
            </Text>
          </Box>
          <Text color="secondary" numberOfLines={1} style={styles.route}>
            {consigneeName ? `${route} · ${consigneeName}` : route}
          </Text>
          <Box style={[styles.bottom, repeatable && styles.besideRepeat]}>
            <StatusPill status={status} />
            <Text variant="caption" color="faint">
              {date ? formatDate(date) : 'No date'}
            </Text>
            {mark.words && (
              <Text variant="strong" color={tones[mark.tone].ink} numberOfLines={2} style={styles.mark}>
                {mark.words}
              </Text>
            )}
          </Box>
        </Box>
      </Tap>
      {repeatable && (
        <Tap
          aria-label={`Repeat ${number}`}
          onPress={() => onRepeat(id)}
          testID={waybillIds.repeat(number ?? id)}
          style={styles.repeat}
        >
          <Text variant="strong" color="green" maxFontSizeMultiplier={1.2}>
            Repeat
          </Text>
        </Tap>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.row,
  },
  top: { flexDirection: 'row', gap: space.sm },
  struck: { textDecorationLine: 'line-through' },
  route: { marginTop: 2, fontSize: 13, lineHeight: 18 },
  bottom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    marginTop: space.sm,
  },
  besideRepeat: { marginRight: 48 },
  mark: { flexShrink: 1 },
  repeat: {
    position: 'absolute',
    right: space.lg + 1,
    bottom: space.sm + 1,
    height: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.row,
  },
});
