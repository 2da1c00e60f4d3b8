// Draws Mapbox's pins into assets/pins. Run it after changing a level's shape or colour.
import { mkdirSync, writeFileSync } from 'node:fs';

import { launchChromium } from './chromium.ts';
import { pinPictures } from './pins/pictures.ts';

/** Phones of another density scale this one. */
const DENSITY = 3;

await using browser = await launchChromium();
const page = await browser.newPage({ deviceScaleFactor: DENSITY });
mkdirSync('assets/pins', { recursive: true });
for (const [name, svg] of pinPictures()) {
  await page.setContent(svg);
  const png = await page.locator('svg').screenshot({ omitBackground: true });
  writeFileSync(`assets/pins/${name}@${DENSITY}x.png`, png);
}
