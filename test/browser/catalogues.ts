import { readdirSync } from 'node:fs';

import type { Language } from '@windchill/core/languages';
import { build } from 'esbuild';

const FOLDER = 'client/src/i18n/catalogues';

// Bundled, because the app's workspace is CommonJS and core is not, and Playwright cannot load that mix.
const { outputFiles } = await build({
  stdin: {
    contents: readdirSync(FOLDER)
      .map((file) => `export * from './${file}';`)
      .join('\n'),
    resolveDir: FOLDER,
  },
  bundle: true,
  format: 'esm',
  write: false,
});

const catalogues: Record<string, Record<Language, object>> = await import(
  `data:text/javascript,${encodeURIComponent(outputFiles.map(({ text }) => text).join())}`
);

/** Asking for a message that is gone throws: a locator given `undefined` would match anything. */
function strict(messages: object, path: string): object {
  return new Proxy(messages, {
    get(target, key) {
      if (typeof key === 'string' && !(key in target)) throw new Error(`There is no message ${path}.${key}`);
      const value = Reflect.get(target, key);
      return typeof value === 'object' ? strict(value, `${path}.${String(key)}`) : value;
    },
  });
}

/** Every catalogue's messages in one language, under its name without "Text". */
export function messagesIn(language: Language) {
  const areas = Object.entries(catalogues).map(([name, both]) => [name.replace(/Text$/, ''), both[language]]);
  return strict(Object.fromEntries(areas), 'text');
}
