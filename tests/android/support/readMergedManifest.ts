import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { PROJECT_DIRECTORY, runAutolinking } from './runExpoCommand';

function getName(element): string {
  return element.$['android:name'];
}

function getSimpleClassName(element): string {
  return getName(element).split('.').at(-1);
}

function sortUnique(values: string[]): string[] {
  return [...new Set(values)].sort();
}

/** Formats an `<intent>` or `<intent-filter>` as the attribute values of its children, separated by spaces. */
function formatIntent({ action = [], category = [], data = [] }): string {
  return [...action, ...category, ...data].flatMap((element) => Object.values(element.$)).join(' ');
}

/** Collects the `tagName` children of `parents`, without those that any parent marks `tools:node="remove"`. */
function mergeElements(parents, tagName: string) {
  const elements = parents.flatMap((parent) => parent[tagName] ?? []);
  const removedNames = elements.filter((element) => element.$['tools:node'] === 'remove').map(getName);
  return elements.filter((element) => !removedNames.includes(getName(element)));
}

async function readManifests(gradleProjectDirectories: string[]) {
  const manifestPaths = gradleProjectDirectories.map((directory) =>
    path.join(directory, 'src/main/AndroidManifest.xml'),
  );
  const documents = await Promise.all(
    manifestPaths.filter(existsSync).map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const manifests = documents.map(({ manifest }) => manifest);
  const applications = manifests.flatMap((manifest) => manifest.application ?? []);
  const queries = manifests.flatMap((manifest) => manifest.queries ?? []);
  const components = ['activity', 'service', 'receiver', 'provider'].flatMap((tag) => mergeElements(applications, tag));
  const mainActivity = components.find((component) => getName(component) === '.MainActivity');

  return {
    permissions: sortUnique(mergeElements(manifests, 'uses-permission').map(getName)),
    queries: sortUnique(queries.flatMap((element) => element.intent ?? []).map(formatIntent)),
    services: sortUnique(mergeElements(applications, 'service').map(getSimpleClassName)),
    receivers: sortUnique(mergeElements(applications, 'receiver').map(getSimpleClassName)),
    exportedComponents: sortUnique(
      components.filter(({ $ }) => $['android:exported'] === 'true').map(getSimpleClassName),
    ),
    componentNames: components.map(getName),
    metadata: Object.fromEntries(
      // Reversed, so that the app's value replaces a library's.
      mergeElements(applications.toReversed(), 'meta-data').map(({ $ }) => [$['android:name'], $['android:value']]),
    ),
    applicationAttributes: applications[0].$,
    mainActivityAttributes: mainActivity?.$,
    mainActivityFilters: mainActivity?.['intent-filter'].map(formatIntent),
  };
}

export function readModuleManifest() {
  return readManifests([path.join(PROJECT_DIRECTORY, 'modules/car-dock/android')]);
}

/**
 * Merges the app's manifest with that of every linked package, `modules/car-dock` included. Gradle also merges those
 * of Maven dependencies, which are not available without a build.
 */
export async function readMergedManifest(appDirectory: string) {
  const [{ modules }, { dependencies }] = await Promise.all([
    runAutolinking('resolve'),
    runAutolinking('react-native-config'),
  ]);
  const linkedProjects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).flatMap((dependency) => dependency.platforms.android ?? []),
  ];
  return readManifests([appDirectory, ...linkedProjects.map((project) => project.sourceDir)]);
}
