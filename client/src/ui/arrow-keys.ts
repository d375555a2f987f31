/** Props for a group of radios or tabs. Only a browser needs any. */
export const arrowKeys: object = {};
