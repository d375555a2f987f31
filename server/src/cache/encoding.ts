import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

// Brotli's default quality costs 33 ms a forecast, and 5 under 1 ms. A 64 kB window spans any body.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 16 } };

const ENCODERS = {
  br: (text: string): Buffer => brotliCompressSync(text, BROTLI),
  // A millisecond more than the default level, for 300 bytes less on each hit.
  gzip: (text: string): Buffer => gzipSync(text, { level: 9 }),
  identity: (text: string): Buffer => Buffer.from(text),
};

export type Encoding = keyof typeof ENCODERS;

/** Node hands out slices of larger blocks, which a cache would keep alive uncounted. */
export function ownCopy(bytes: Buffer): Buffer {
  return Buffer.from(new Uint8Array(bytes).buffer);
}

export function encode(text: string, encoding: Encoding): Buffer {
  return ownCopy(ENCODERS[encoding](text));
}
