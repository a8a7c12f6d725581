import { readBindings } from './support/readBindings';
import { readKotlinSources } from './support/readKotlinSources';
import { readModuleManifest } from './support/readMergedManifest';

const kotlin = readKotlinSources();
const bindings = readBindings();

test('reads the whole contract of a Kotlin module', () => {
  const { contract } = kotlin.modules.find(({ name }) => name === 'CarDockHomeScreen');

  expect(contract).toMatchObject({
    functions: {
      moveTaskToBack: { isAsync: true, parameterCount: 0 },
      startHomeActivity: { isAsync: true, parameterCount: 2 },
    },
    eventNames: ['onHomePress'],
  });
});

test('has one Kotlin module for each binding', () => {
  const moduleNames = kotlin.modules.map(({ name }) => name);

  expect(moduleNames.sort()).toEqual(Object.keys(bindings.contracts).sort());
});

describe.each(kotlin.modules)('$name', ({ name, contract, sentEventNames, ambiguousCoroutineNames }) => {
  test('has the functions, events and view props of its binding', () => {
    expect(contract).toEqual(bindings.contracts[name]);
  });

  test('declares each event that it sends', () => {
    expect(contract.eventNames).toEqual(expect.arrayContaining(sentEventNames));
  });

  test('writes each parameterless coroutine as `{ -> body }`, which Kotlin needs to choose the overload', () => {
    expect(ambiguousCoroutineNames).toEqual([]);
  });
});

test.each(kotlin.enums)('gives the enum $name the values of the union type of that name', ({ name, values }) => {
  expect(values).toEqual(bindings.unionValues[name]);
});

test('has a Kotlin class for each component in the module manifest', async () => {
  const { componentNames } = await readModuleManifest();

  const qualifiedNames = componentNames.map((name) => name.replace(/^\./, 'app.cardock.modules.'));

  expect(kotlin.classNames).toEqual(expect.arrayContaining(qualifiedNames));
});
