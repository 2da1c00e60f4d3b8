import { readFileSync } from 'node:fs';

import { launchChromium } from '../../scripts/chromium.ts';
import { pinPictures } from '../../scripts/pins/pictures.ts';

/** Runs in the page. The mean difference of two pictures' channels, out of 255. */
async function difference(urls) {
  const pictures = urls.map((src) => Object.assign(new Image(), { src }));
  await Promise.all(pictures.map((picture) => picture.decode()));
  const { width, height } = pictures[0];
  const [stored, drawn] = pictures.map((picture) => {
    const canvas = new OffscreenCanvas(width, height).getContext('2d');
    canvas.fillStyle = 'gray';
    canvas.fillRect(0, 0, width, height);
    canvas.drawImage(picture, 0, 0, width, height);
    return canvas.getImageData(0, 0, width, height).data;
  });
  return stored.reduce((sum, value, index) => sum + Math.abs(value - drawn[index]), 0) / stored.length;
}

test('Mapbox’s pins have today’s shapes and colours, or `node scripts/pins.ts` is due', async () => {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    const outdated = [];
    for (const [name, svg] of pinPictures()) {
      const png = readFileSync(`assets/pins/${name}@3x.png`, 'base64');
      const urls = [`data:image/png;base64,${png}`, `data:image/svg+xml,${encodeURIComponent(svg)}`];
      if ((await page.evaluate(difference, urls)) > 0.5) outdated.push(name);
    }
    expect(outdated).toEqual([]);
  } finally {
    await browser.close();
  }
});
