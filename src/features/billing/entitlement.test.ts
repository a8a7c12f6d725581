import * as fc from 'fast-check';

import { applyPurchases, applyStoreFailure, hasPaid } from './entitlement';

const DAY_MS = 86_400_000;
const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

const PURCHASE = { productId: 'pro_unlock', purchaseToken: 'a', state: 'purchased', isAcknowledged: true };
const FREE_STATE = { entitlement: null, status: 'free' };
const ACTIVE_STATE = {
  entitlement: { productId: 'pro_unlock', purchaseToken: 'a', verifiedAtMs: 0 },
  status: 'active',
};

const purchaseArbitrary = fc.record({
  productId: fc.constantFrom('pro_unlock', 'other'),
  purchaseToken: fc.constantFrom('a', 'b'),
  state: fc.constantFrom('pending', 'purchased'),
});
const timeArbitrary = fc.integer({ min: -20 * DAY_MS, max: 20 * DAY_MS });
/** Null `purchases` stand for a store failure. The clock may jump in both directions. */
const checksArbitrary = fc.array(
  fc.record({ purchases: fc.option(fc.array(purchaseArbitrary, { maxLength: 2 }), { freq: 2 }), nowMs: timeArbitrary }),
);

function applyChecks(initialState, checks) {
  return checks.reduce(
    (state, { purchases, nowMs }) =>
      purchases ? applyPurchases(state, purchases, nowMs) : applyStoreFailure(state, nowMs),
    initialState,
  );
}

function listsPaidPro({ purchases }) {
  return purchases?.some(({ productId, state }) => productId === 'pro_unlock' && state === 'purchased');
}

test('a paid purchase becomes the entitlement', () => {
  expect(applyPurchases(FREE_STATE, [PURCHASE], 0)).toEqual(ACTIVE_STATE);
});

test('a pending purchase grants nothing', () => {
  const state = applyPurchases(FREE_STATE, [{ ...PURCHASE, state: 'pending' }], 0);

  expect(state).toEqual({ entitlement: null, status: 'pending' });
});

test('a response without the purchase is a refund', () => {
  expect(applyPurchases(ACTIVE_STATE, [], 0)).toEqual(FREE_STATE);
});

test('a response that lists the paid purchase in another state is no refund', () => {
  expect(applyPurchases(ACTIVE_STATE, [{ ...PURCHASE, state: 'pending' }], 0)).toEqual(ACTIVE_STATE);
});

test.each([
  { ageMs: 7 * DAY_MS, expectedStatus: 'active' },
  { ageMs: 7 * DAY_MS + 1, expectedStatus: 'unverified' },
])('a store failure leaves a cache of $ageMs ms $expectedStatus', ({ ageMs, expectedStatus }) => {
  expect(applyStoreFailure(ACTIVE_STATE, ageMs).status).toBe(expectedStatus);
});

test('a verification time in the future is reset to now', () => {
  expect(applyStoreFailure(ACTIVE_STATE, -DAY_MS).entitlement.verifiedAtMs).toBe(-DAY_MS);
});

test('no series of store failures asks a paying user to buy again', () => {
  fc.assert(
    fc.property(fc.array(timeArbitrary), (timesMs) => {
      const state = timesMs.reduce(applyStoreFailure, ACTIVE_STATE);

      expect(['active', 'unverified']).toContain(state.status);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no series of checks grants Pro without a paid purchase of it', () => {
  fc.assert(
    fc.property(checksArbitrary, (checks) => {
      const unpaidChecks = checks.filter((check) => !listsPaidPro(check));

      expect(['free', 'pending']).toContain(applyChecks(FREE_STATE, unpaidChecks).status);
    }),
    PROPERTY_OPTIONS,
  );
});

test('one response with the paid purchase activates Pro after any series of checks', () => {
  fc.assert(
    fc.property(checksArbitrary, (checks) => {
      expect(applyPurchases(applyChecks(FREE_STATE, checks), [PURCHASE], 0)).toEqual(ACTIVE_STATE);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the status counts as paid exactly while an entitlement exists', () => {
  fc.assert(
    fc.property(checksArbitrary, (checks) => {
      const { entitlement, status } = applyChecks(FREE_STATE, checks);

      expect(hasPaid(status)).toBe(entitlement !== null);
    }),
    PROPERTY_OPTIONS,
  );
});
