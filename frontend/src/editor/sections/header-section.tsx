import { cleanScan, type WaybillForm } from '@waybills/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { editorIds } from '@/constants/test-ids/editor';
import { DateField } from '@/src/components/date-field';
import { fill, Row } from '@/src/components/row';
import { Section } from '@/src/components/section';

import { useEditor } from '../form/editor-context';
import { usePlace, useProblem, useWaybillForm } from '../form/use-field';
import { CityField } from '../pickers/city-field';
import { CodeField } from './code-field';
import { NumberField } from './number-field';

export function HeaderSection(): ReactElement {
  return (
    <Section number={1} title="Header">
      <NumberField />
      <CodeField
        path="customerRef"
        label="Customer order number"
        placeholder="Optional"
        tidy={cleanScan}
        testID={editorIds.customerRef}
        scanTestID={editorIds.customerRefScan}
      />
      <WaybillDate />
      <Row>
        <RouteEnd path="originCityId" label="Origin" testID={editorIds.originCity} />
        <RouteEnd path="destCityId" label="Destination" testID={editorIds.destCity} />
      </Row>
    </Section>
  );
}

function WaybillDate(): ReactElement {
  const { readOnly } = useEditor();
  const form = useWaybillForm();
  return (
    <View ref={usePlace('date')} collapsable={false}>
      <DateField
        label="Date"
        value={useWatch<WaybillForm, 'date'>({ name: 'date' })}
        onChange={(date) => form.setValue('date', date)}
        error={useProblem('date')}
        readOnly={readOnly}
        testID={editorIds.date}
      />
    </View>
  );
}

type EndPath = 'originCityId' | 'destCityId';

function RouteEnd({ path, ...field }: { path: EndPath; label: string; testID: string }): ReactElement {
  const { branch, readOnly } = useEditor();
  const form = useWaybillForm();
  return (
    <CityField
      {...field}
      ref={usePlace(path)}
      orgId={branch.orgId}
      cityId={useWatch<WaybillForm, EndPath>({ name: path })}
      onChange={(cityId) => form.setValue(path, cityId)}
      error={useProblem(path)}
      readOnly={readOnly}
      style={fill}
    />
  );
}
