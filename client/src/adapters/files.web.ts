import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '../ports';

/** Unlike `Blob.text`, this follows a UTF-16 byte order mark. */
function readText(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });
}

export const files: Files = {
  async exportJson(name, text) {
    const link = document.createElement('a');
    link.download = name;
    link.href = `data:application/json;charset=utf-8,${encodeURIComponent(text)}`;
    link.click();
  },
  async pickText(maxBytes) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return { kind: 'cancelled' };
    return file.size > maxBytes ? { kind: 'tooLarge' } : { kind: 'text', text: await readText(file) };
  },
  // A download leaves none.
  discardCopies: () => undefined,
};
