import { PARTY_TYPES } from '@waybills/domain';
import { useState, type ReactElement } from 'react';

import { Section } from '@/src/components/section';

import { useEditing } from '../editing/editing';
import { useWaybillForm } from '../form/use-field';
import { PartyCard } from './party-card';
import { createPartyFiller } from './party-filler';

export function PartiesSection(): ReactElement {
  const form = useWaybillForm();
  const { fields, opening } = useEditing();
  const [filler] = useState(() => createPartyFiller(form, fields, opening.clean, opening.kind === 'blank'));
  return (
    <Section bare number={2} title="Parties">
      {PARTY_TYPES.map((type) => (
        <PartyCard key={type} type={type} filler={filler} />
      ))}
    </Section>
  );
}
