import type { DocumentExchange } from '../src/platform/DocumentExchange';

/** Resolves to null if the user cancels the dialog. */
function showFileDialog(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** A download replaces Android's share sheet, and the browser's file dialog replaces its document picker. */
export function createBrowserDocumentExchange(): DocumentExchange {
  return {
    async shareJsonFile(fileName, json) {
      const link = document.createElement('a');
      link.download = fileName;
      link.href = `data:application/json,${encodeURIComponent(json)}`;
      link.click();
    },

    async pickTextFile(maxSizeBytes) {
      const file = await showFileDialog();
      if (!file) {
        return { kind: 'canceled' };
      }
      return file.size > maxSizeBytes ? { kind: 'tooLarge' } : { kind: 'text', text: await file.text() };
    },
  };
}
