import { sortBy } from 'es-toolkit/array';
import * as fc from 'fast-check';

import { moveSlot, swapSlots } from '../../../src/features/buttons/buttonArrangement';
import { createButton } from '../../support/createButton';
import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';

// Few pages and slots, so that most operations hit assigned buttons.
const positionArbitrary = fc.record({ pageIndex: fc.nat(2), slotIndex: fc.nat(5) });

const buttonsArbitrary = fc
  .uniqueArray(positionArbitrary, { minLength: 4, selector: (position) => JSON.stringify(position) })
  .map((positions) =>
    positions.map((position, index) => createButton({ type: 'exit' }, { ...position, id: `button-${index}` })),
  );

const operationArbitrary = fc.oneof(
  fc.record({ type: fc.constant('swapSlots'), first: positionArbitrary, second: positionArbitrary }),
  fc.record({ type: fc.constant('moveSlot'), fromIndex: fc.nat(17), toIndex: fc.nat(17) }),
  fc.record({
    type: fc.constant('setCounts'),
    pageCount: fc.integer({ min: 1, max: 3 }),
    buttonsPerPage: fc.integer({ min: 1, max: 6 }),
  }),
);

const OPERATIONS = {
  swapSlots: ({ buttons }, { first, second }) => buttons.updateButtons((stored) => swapSlots(stored, first, second)),
  moveSlot: ({ buttons, settings }, move) =>
    buttons.updateButtons((stored) => moveSlot(stored, move, settings.store.getState())),
  setCounts: ({ settings }, { pageCount, buttonsPerPage }) => settings.updateSettings({ pageCount, buttonsPerPage }),
};

function getSortedButtons(services) {
  return sortBy(services.buttons.store.getState().buttons, ['id']);
}

test('no sequence of swaps, reorders and count changes loses or duplicates a button', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 5, maxLength: 20 });

  const property = fc.asyncProperty(buttonsArbitrary, operationsArbitrary, async (buttons, operations) => {
    const { platform, services } = await startTestServices({ buttons });

    await Promise.all(operations.map((operation) => OPERATIONS[operation.type](services, operation)));

    const restarted = await startTestServices({ platform: createRestartedPlatform(platform) });
    const storedButtons = getSortedButtons(restarted.services);
    const occupiedSlots = new Set(storedButtons.map(({ pageIndex, slotIndex }) => `${pageIndex}/${slotIndex}`));
    expect(storedButtons.map(({ id }) => id)).toEqual(buttons.map(({ id }) => id).sort());
    expect(occupiedSlots.size).toBe(buttons.length);
    expect(storedButtons).toEqual(getSortedButtons(services));
  });

  await fc.assert(property, { seed: 3, numRuns: 100 });
});
