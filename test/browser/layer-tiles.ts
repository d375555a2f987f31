import type { Route } from '@playwright/test';
import sharp from 'sharp';

/** Answers with a tile of one colour. */
export function tileOf(background: string) {
  const png = sharp({ create: { width: 256, height: 256, channels: 4, background } })
    .png()
    .toBuffer();
  return async (route: Route) => route.fulfill({ contentType: 'image/png', body: await png });
}
