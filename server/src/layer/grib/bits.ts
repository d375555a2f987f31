/** With the seven bits that may lie before it, a number this wide fits in 32. GFS needs about 15. */
export const MAX_WIDTH = 25;

/** GRIB's signed numbers are a sign bit and a magnitude, not two's complement. */
export function readSigned(bytes: Buffer, offset: number, length: number): number {
  const sign = 2 ** (8 * length - 1);
  const value = bytes.readUIntBE(offset, length);
  return value >= sign ? sign - value : value;
}

/** The unsigned number of `width` bits that starts at bit `position`. Bits past the end read as 0. */
export function readBits(bytes: Uint8Array, position: number, width: number): number {
  if (width === 0) return 0;
  const at = position >>> 3;
  const word =
    ((bytes[at] ?? 0) << 24) |
    ((bytes[at + 1] ?? 0) << 16) |
    ((bytes[at + 2] ?? 0) << 8) |
    (bytes[at + 3] ?? 0);
  return (word << (position & 7)) >>> (32 - width);
}
