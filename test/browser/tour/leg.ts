import type { Page } from '@playwright/test';

import type * as Catalogues from './texts';

/** Each catalogue's messages in the tour's language: `text.map` is `mapText`'s. */
export type Text = {
  [
    Name in keyof typeof Catalogues as Name extends `${infer Area}Text` ? Area : never
  ]: (typeof Catalogues)[Name]['en'];
};

interface Tourist {
  page: Page;
  text: Text;
  /** Waits for each of these texts to show, and then has the screen inspected. */
  at(stop: string, ...signs: (string | RegExp)[]): Promise<void>;
}

/** One area's stops. It starts where the leg before it in `tour.ts` ended. */
export type Leg = (tourist: Tourist) => Promise<void>;

export const LONGEST_NAME = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch W';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
