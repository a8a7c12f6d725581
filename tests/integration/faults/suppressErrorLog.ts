import { noop } from 'es-toolkit/function';

/** React logs each error that an error boundary catches. */
export function suppressErrorLog() {
  jest.spyOn(console, 'error').mockImplementation(noop);
}
