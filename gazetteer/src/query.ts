/** Runs one statement on the gazetteer's file, and gives each row as an array of values. */
export type Query = (sql: string, params: (string | number)[]) => Promise<unknown[][]>;
