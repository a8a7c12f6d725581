import { readFile } from 'node:fs/promises';

import { getErrorMessage, OperatorError } from './errors.ts';

export async function readJsonFile(file: string | URL): Promise<unknown> {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)));
  } catch (error) {
    // A syntax error quotes the text around it, line breaks included.
    const reason = getErrorMessage(error).replaceAll(/\s+/g, ' ');
    throw new OperatorError(`Cannot read ${file.toString()} as UTF-8 JSON: ${reason}`);
  }
}
