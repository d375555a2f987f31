import { readCoordinates } from './coordinate-text';
import { type MapLink, readMapLink } from './map-link';

const MIN_CHARACTERS = 2;

/** What the search field holds. It is `none` while that is too short to search for. */
export function readSearchText(typed: string): MapLink {
  const pasted = [readMapLink(typed), readCoordinates(typed)].find(({ kind }) => kind !== 'none');
  const name = typed.trim();
  return pasted ?? (name.length >= MIN_CHARACTERS ? { kind: 'name', name } : { kind: 'none' });
}
