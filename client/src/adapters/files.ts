import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../ports';

const outbox = (): Directory => new Directory(Paths.cache, 'exports');

function discardCopies(): void {
  if (outbox().exists) outbox().delete();
}

export const files: Files = {
  // The copy outlives the share sheet, because on Android the other app reads it later.
  async exportJson(name, text) {
    discardCopies();
    outbox().create();
    const file = new File(outbox(), name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  // Any type: mail and chat apps hand JSON on as something else.
  async pickText(maxBytes) {
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return { kind: 'cancelled' };
    const copy = new File(asset.uri);
    try {
      return copy.size > maxBytes
        ? { kind: 'tooLarge' }
        : { kind: 'text', text: new TextDecoder().decode(await copy.bytes()) };
    } finally {
      copy.delete();
    }
  },
  discardCopies,
};
