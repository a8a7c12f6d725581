import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'cardock-server-'));
process.on('exit', () => rmSync(rootDirectory, { recursive: true }));

/** Writes the files into a new directory and returns its path. Anything but a string or buffer is written as JSON. */
export function writeDirectory(contentByPath) {
  const directory = mkdtempSync(path.join(rootDirectory, 'fixture-'));
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const file = path.join(directory, relativePath);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content));
  }
  return directory;
}

export function writeFile(name, content) {
  return path.join(writeDirectory({ [name]: content }), name);
}

export function createRectangle(south, west, north, east) {
  // prettier-ignore
  return { type: 'Polygon', coordinates: [[[west, south], [east, south], [east, north], [west, north], [west, south]]] };
}

export function createFeature(properties, geometry = createRectangle(48.5, 7.6, 48.7, 7.8)) {
  return { type: 'Feature', properties, geometry };
}

export function createCollection(...features) {
  return { type: 'FeatureCollection', features };
}
