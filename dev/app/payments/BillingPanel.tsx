import { syncPurchase } from '@steadykin/mobile/src/features/subscriptions/purchases';
import { useAppDispatch } from '@steadykin/mobile/src/sync/store-types';
import { AppText } from '@steadykin/mobile/src/ui/AppText';
import { Chip } from '@steadykin/mobile/src/ui/Chip';
import { Row, Section } from '@steadykin/mobile/src/ui/layout';
import { ErrorNotice } from '@steadykin/mobile/src/ui/Notice';
import { useState, type ReactElement } from 'react';
import type { FakeBilling, PurchaseOutcome } from './fake-billing';

const OUTCOMES: [PurchaseOutcome, string][] = [
  ['succeed', 'Succeed'],
  ['refuse', 'Refuse'],
  ['time_out', 'Time out'],
];

const STORE_EVENTS = [
  ['renew', 'Renew'],
  ['grace', 'Enter grace'],
  ['stop_renewal', 'Stop renewal'],
  ['lapse', 'Lapse'],
  ['revoke', 'Revoke'],
] as const;

export function BillingPanel({ billing }: { billing: FakeBilling }): ReactElement {
  const dispatch = useAppDispatch();
  const [selectedOutcome, setSelectedOutcome] = useState(billing.getOutcome());
  const [error, setError] = useState<unknown>();

  function selectOutcome(outcome: PurchaseOutcome): void {
    billing.setOutcome(outcome);
    setSelectedOutcome(outcome);
  }

  async function applyEvent(event: string): Promise<void> {
    setError(undefined);
    await billing.applyStoreEvent(event);
    await dispatch(syncPurchase());
  }

  return (
    <Section title="Development only">
      <AppText variant="label">Next purchase</AppText>
      <Row wraps>
        {OUTCOMES.map(([outcome, label]) => (
          <Chip
            key={outcome}
            label={label}
            isSelected={outcome === selectedOutcome}
            onPress={() => selectOutcome(outcome)}
          />
        ))}
      </Row>
      <AppText variant="label">Current subscription</AppText>
      <Row wraps>
        {STORE_EVENTS.map(([event, label]) => (
          <Chip key={event} label={label} onPress={() => applyEvent(event).catch(setError)} />
        ))}
      </Row>
      <ErrorNotice error={error} />
    </Section>
  );
}
