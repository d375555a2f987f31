// Draws every icon from one mark. Run it after changing the mark, and commit what it writes.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { CLIENT } from './expo';

interface Look {
  ground?: [top: string, bottom: string];
  rounded?: boolean;
  /** The mark's size, for icons that a launcher crops. */
  scale?: number;
  flake?: string;
  wind?: string;
}

/** A snowflake whose three leeward arms blow away as wind. */
function draw({ ground, rounded, scale = 0.96, flake = '#FFF', wind = '#BFE3FF' }: Look): string {
  const arm = (turn: number): string => `<path d="M0 0h-284m62-72 68 72-68 72" transform="rotate(${turn})"/>`;
  const gusts =
    'M0 0l54-94q24-42 72-42h112a70 70 0 1 0-62-102M0 0h404a66 66 0 1 0-42-117M0 0l54 94q24 42 72 42h176a70 70 0 1 1-62 102';
  const backdrop = ground
    ? `<linearGradient id="g" x2="0" y2="1"><stop stop-color="${ground[0]}"/><stop offset="1" stop-color="${ground[1]}"/></linearGradient>
<rect x="-512" y="-512" width="1024" height="1024" rx="${rounded ? 228 : 0}" fill="url(#g)"/>`
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${backdrop}
<linearGradient id="w" gradientUnits="userSpaceOnUse" x1="40" x2="420"><stop stop-color="${flake}"/><stop offset="1" stop-color="${wind}"/></linearGradient>
<g transform="scale(${scale}) translate(-93)" fill="none" stroke="${flake}" stroke-width="48" stroke-linecap="round" stroke-linejoin="round">
<path d="${gusts}" stroke="url(#w)"/>${[-60, 0, 60].map(arm).join('')}</g></svg>
`;
}

const square: Look = { ground: ['#2F76E6', '#1A4FB4'] };
const tile: Look = { ...square, rounded: true };
// Android keeps only the middle 66 of a layer's 108 units in view.
const layer: Look = { scale: 0.64 };

const ICONS: [file: string, size: number, look: Look][] = [
  ['assets/icon.png', 1024, square],
  ['assets/icon-dark.png', 1024, { flake: '#EEF4FA', wind: '#5C9FF5' }],
  ['assets/icon-tinted.png', 1024, { ground: ['#000', '#000'], wind: '#AAA' }],
  ['assets/icon-foreground.png', 432, layer],
  ['assets/icon-monochrome.png', 432, { ...layer, wind: '#FFF' }],
  ['assets/icon-notification.png', 96, { scale: 1.2, wind: '#FFF' }],
  ['public/icon-192.png', 192, tile],
  ['public/icon-512.png', 512, tile],
  ['public/icon-maskable-512.png', 512, { ...square, scale: 0.84 }],
  ['public/apple-touch-icon.png', 180, square],
];

/** Android's widget picker shows these. They hold no words to translate, and no number to mistake for today's. */
function drawWidget(width: number, hours: number): string {
  const bar = (x: number, y: number, length: number, opacity = 0.5): string =>
    `<rect x="${x}" y="${y}" width="${length}" height="8" rx="4" opacity="${opacity}"/>`;
  const columns = Array.from({ length: hours }, (_, index) => {
    const [x, y] = [152 + 32 * index, 50 + 8 * index];
    return `${bar(x - 7, 18, 14)}<circle cx="${x}" cy="${y}" r="4"/>${bar(x - 11, y + 12, 22, 1)}`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} 160" fill="#FFF">
<rect width="${width}" height="160" rx="20" fill="#2563D0"/><svg x="7" y="22" width="96" height="96">${draw({})}</svg>
${bar(16, 18, 64, 1)}${bar(16, 118, 96)}${bar(16, 134, 72)}${columns.join('')}</svg>`;
}

await sharp(Buffer.from(drawWidget(160, 0)))
  .resize({ height: 480 })
  .toFile(join(CLIENT, 'assets/widget-small.png'));
await sharp(Buffer.from(drawWidget(340, 6)))
  .resize({ height: 480 })
  .toFile(join(CLIENT, 'assets/widget-medium.png'));
await writeFile(join(CLIENT, 'public/icon.svg'), draw({ ...tile, scale: 1.1 }));
for (const [file, size, look] of ICONS) {
  await sharp(Buffer.from(draw(look)))
    .resize(size)
    // The App Store refuses an icon with an alpha channel.
    .flatten(Boolean(look.ground && !look.rounded))
    .png({ compressionLevel: 9 })
    .toFile(join(CLIENT, file));
}
