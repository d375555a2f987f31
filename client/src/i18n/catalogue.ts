import type { Language } from '@windchill/core/languages';

export type Catalogue<Messages> = Record<Language, Messages>;

/** English sets the shape, so a French message that is missing or extra is a type error. */
export function catalogue<Messages>(messages: { en: Messages; fr: NoInfer<Messages> }): Catalogue<Messages> {
  return messages;
}
