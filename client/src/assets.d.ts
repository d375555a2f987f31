/** Metro gives an asset's id on a phone and its address in a browser; `Asset.fromModule` takes either. */
declare module '*.db' {
  const asset: number;
  export default asset;
}

declare module '*.geojson' {
  const asset: number;
  export default asset;
}

/** Written by drizzle-kit. */
declare module '*/migrations/migrations' {
  const migrations: Parameters<typeof import('drizzle-orm/expo-sqlite/migrator').migrate>[1];
  export default migrations;
}

declare namespace NodeJS {
  interface Require {
    /** Has Metro bundle a module as a web worker, and gives its address. */
    unstable_resolveWorker(path: string): string;
  }
}
