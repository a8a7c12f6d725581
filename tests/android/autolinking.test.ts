import { readKotlinSources } from './support/readKotlinSources';
import { runAutolinking } from './support/runExpoCommand';

test('links exactly the module classes that the Kotlin sources define', async () => {
  const definedClassNames = readKotlinSources().modules.map(({ className }) => className);

  const { modules } = await runAutolinking('resolve');

  const [project] = modules.find(({ packageName }) => packageName === 'car-dock').projects;
  expect(project.modules.map(({ classifier }) => classifier).sort()).toEqual(definedClassNames.sort());
});

test('finds no native package in two versions', async () => {
  const { duplicates } = await runAutolinking('verify');

  expect(duplicates).toEqual([]);
});
