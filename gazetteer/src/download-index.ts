/** Within one format, an app that is already in a browser can read the file of any later release. */
const FORMAT = 2;

/** Where a browser finds the gazetteer, below the web app's root. */
export const DOWNLOAD_FOLDER = `places/v${FORMAT}`;
export const INDEX_FILE = 'index.json';
export const LARGE_TOWNS_FILE = 'large-towns.db';

/** The index lists these in order. A piece is named after its content, so one that was kept is still right. */
export interface Piece {
  file: string;
  bytes: number;
}
