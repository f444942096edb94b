import type { Waybill } from '@waybills/domain';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { editorIds } from '@/constants/test-ids/editor';
import { ChargesSection } from '@/src/charges/charges-section';
import { column, FormScroll } from '@/src/components/form-scroll';
import { Header } from '@/src/components/header';
import { IconButton } from '@/src/components/icon-button';
import { fill } from '@/src/components/row';
import { useWorkspace } from '@/src/hooks/workspace';
import type { WaybillView } from '@/src/store/waybill-view';
import { space } from '@/src/theme';

import { ConflictSheet } from './changes/conflict-sheet';
import { HistorySection } from './changes/history-section';
import { actionsOf, type Host } from './editing/actions';
import { useEditing } from './editing/editing';
import { EditorFooter } from './editor-footer';
import { useEditor } from './form/editor-context';
import { StandingNotices } from './notices/standing-notices';
import { StartNotices } from './notices/start-notices';
import { PartiesSection } from './parties/parties-section';
import { CargoSection } from './sections/cargo-section';
import { HeaderSection } from './sections/header-section';
import { RemarksSection } from './sections/remarks-section';
import { Summary } from './sections/summary';

type Props = { view: WaybillView | null; waybill: Waybill | null; host: Host; previousId?: string };

/** Keeps the footer, and a party's suggestions, between the focused field and the keyboard. */
const KEYBOARD_CLEARANCE = 190;

export function EditorPage({ view, waybill, host, previousId }: Props): ReactElement {
  const { branch, readOnly, fields } = useEditor();
  const { setScroller, setContent } = fields;
  const actions = actionsOf(useWorkspace(), useEditing(), host);
  // What starts below the fold is drawn straight after the first paint.
  const whole = useDeferredValue(true, false);

  return (
    <View testID={editorIds.screen} style={fill}>
      <View style={column}>
        <Header
          title={waybill ? (waybill.number ?? 'Waybill') : 'New waybill'}
          subtitle={`${branch.name} · ${branch.code}`}
          onBack={actions.close}
          backTestID={editorIds.back}
        >
          <IconButton
            icon="print-outline"
            label="Print"
            onPress={() => actions.print(readOnly)}
            testID={editorIds.print}
          />
        </Header>
      </View>
      <FormScroll ref={setScroller} bottomOffset={KEYBOARD_CLEARANCE}>
        <View ref={setContent} collapsable={false} style={styles.sections}>
          <StartNotices previousId={previousId} actions={actions} />
          <StandingNotices view={view} waybill={waybill} actions={actions} />
          {waybill && <Summary waybill={waybill} view={view} actions={actions} />}
          <HeaderSection />
          <PartiesSection />
          {whole && (
            <>
              <CargoSection />
              <ChargesSection />
              <RemarksSection />
              {waybill && <HistorySection waybill={waybill} unsynced={view?.unsynced ?? false} />}
            </>
          )}
        </View>
      </FormScroll>
      <EditorFooter submitted={waybill?.status === 'submitted'} actions={actions} />
      <ConflictSheet actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: space.lg } });
