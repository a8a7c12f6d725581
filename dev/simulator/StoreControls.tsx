import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PAYMENT_OUTCOMES } from '../fakes/createFakeBilling';
import type { FakePlatform } from '../fakes/createFakePlatform';

import { Checkbox } from './Checkbox';
import { SelectField } from './SelectField';

const PAYMENT_OPTIONS = PAYMENT_OUTCOMES.map((outcome) => ({ value: outcome, label: outcome }));

export function StoreControls({ platform }: { platform: FakePlatform }): ReactNode {
  const { adNetwork, appLifecycle, billing } = platform;
  const { purchases, paymentOutcome } = useStore(billing.store);
  const { isConsentRegion, answeredForms } = useStore(adNetwork.store);

  function refundInPlayStore(): void {
    appLifecycle.showOtherApp('Google Play: refunded');
    billing.refundPurchases();
  }

  return (
    <details>
      <summary>Google Play and ads</summary>
      <SelectField
        label="Next payment"
        value={paymentOutcome}
        options={PAYMENT_OPTIONS}
        onChange={(value) => billing.store.setState({ paymentOutcome: value })}
      />
      {purchases.map(({ productId, state, isAcknowledged }) => (
        <p key={productId}>
          {productId}: {state}, {isAcknowledged ? 'acknowledged' : 'not acknowledged'}
        </p>
      ))}
      <button onClick={billing.completePendingPayments}>Complete payment</button>
      <button onClick={refundInPlayStore}>Refund</button>
      <Checkbox
        label="Ads need consent (after a reload)"
        isChecked={isConsentRegion}
        onChange={(isChecked) => adNetwork.store.setState({ isConsentRegion: isChecked, answeredForms: [] })}
      />
      {answeredForms.length > 0 && <p>Forms shown: {answeredForms.join(', ')}</p>}
    </details>
  );
}
