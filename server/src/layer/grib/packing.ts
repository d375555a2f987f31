import { MAX_WIDTH, readBits, readSigned } from './bits';
import { insist } from './refusal';

/** Section 5 in template 5.3. The values' differences are cut into groups, each with its own base and width. */
interface Packing {
  offset: number;
  scale: number;
  groups: number;
  baseBits: number;
  leastWidth: number;
  widthBits: number;
  leastLength: number;
  lengthStep: number;
  lengthBits: number;
  lastLength: number;
  /** How many times the differences were taken. */
  order: number;
  /** The size of each first value, and of the least difference, with which the data begins. */
  leadBytes: number;
}

function readPacking(section: Buffer, count: number): Packing {
  insist(section.length === 49 && section.readUInt16BE(9) === 3, 'packing template 5.3');
  insist(section.readUInt32BE(5) === count && section[22] === 0, 'a value for every point');
  const decimalScale = 10 ** -readSigned(section, 17, 2);
  const packing = {
    offset: section.readFloatBE(11) * decimalScale,
    scale: 2 ** readSigned(section, 15, 2) * decimalScale,
    baseBits: section.readUInt8(19),
    groups: section.readUInt32BE(31),
    leastWidth: section.readUInt8(35),
    widthBits: section.readUInt8(36),
    leastLength: section.readUInt32BE(37),
    lengthStep: section.readUInt8(41),
    lastLength: section.readUInt32BE(42),
    lengthBits: section.readUInt8(46),
    order: section.readUInt8(47),
    leadBytes: section.readUInt8(48),
  };
  const { offset, scale, groups, baseBits, widthBits, lengthBits, order, leadBytes } = packing;
  insist(Number.isFinite(offset + scale) && scale > 0, 'a usable scale');
  insist(groups <= count && Math.max(baseBits, widthBits, lengthBits) <= MAX_WIDTH, 'usable groups');
  insist((order === 1 || order === 2) && leadBytes >= 1 && leadBytes <= 4, 'first or second differences');
  return packing;
}

/** Fills `values` from sections 5 and 7. Its length bounds the work, whatever they hold. */
export function unpackValues(section: Buffer, dataSection: Buffer, values: Float64Array): void {
  const count = values.length;
  const packing = readPacking(section, count);
  const { offset, scale, groups, baseBits, widthBits, lengthBits, order, leadBytes } = packing;
  const data = dataSection.subarray(5);

  // Three tables follow the lead, each padded to a whole byte.
  const tableBits = (bits: number): number => 8 * Math.ceil((groups * bits) / 8);
  const basesAt = 8 * (order + 1) * leadBytes;
  const widthsAt = basesAt + tableBits(baseBits);
  const lengthsAt = widthsAt + tableBits(widthBits);
  let position = lengthsAt + tableBits(lengthBits);
  insist(position <= 8 * data.length, 'whole tables of groups');
  const leastDifference = readSigned(data, order * leadBytes, leadBytes);

  let index = 0;
  let last = 0;
  let slope = 0;
  for (let group = 0; group < groups; group++) {
    const base = leastDifference + readBits(data, basesAt + group * baseBits, baseBits);
    const width = packing.leastWidth + readBits(data, widthsAt + group * widthBits, widthBits);
    const steps = readBits(data, lengthsAt + group * lengthBits, lengthBits);
    const end =
      index + (group === groups - 1 ? packing.lastLength : packing.leastLength + packing.lengthStep * steps);
    insist(width <= MAX_WIDTH && end <= count, 'groups that fit the grid');

    for (; index < end; index++, position += width) {
      const whole =
        index < order
          ? readSigned(data, index * leadBytes, leadBytes)
          : last + slope + base + readBits(data, position, width);
      if (order === 2) slope = whole - last;
      last = whole;
      values[index] = offset + whole * scale;
    }
  }
  insist(index === count && position <= 8 * data.length, 'data for the whole grid');
}
