import { island, MILLOR } from './support/visit.ts';

test('check 6: Nearby runs by distance, each row with a reason', async () => {
  const page = await (
    await island()
  ).phone('/nearby', { position: MILLOR, viewport: { width: 390, height: 4000 } });
  await page.see('Updated today, 09:40');
  await page.getByTestId('beach-row').nth(19).waitFor();
  const rows = await page.getByTestId('beach-row').allInnerTexts();
  const distances = rows.map((row) => Number(/([\d.]+) km ·/.exec(row)[1]));
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
  expect(rows.filter((row) => /Wind up to|peak jellyfish/.test(row))).toHaveLength(20);
});

test('check 7: Nearby without permission explains, and offers settings', async () => {
  const page = await (await island()).phone('/nearby');
  await page.see('See the beaches near you');
  await page.tapButton('Open settings');
  await page.getByText('in your browser’s or device’s settings').waitFor();
});

test('check 11: first aid opens offline', async () => {
  const page = await (await island()).phone('/');
  await page.see('Updated today, 09:40');
  await page.context().setOffline(true);
  await page.tapTab('Guide');
  await page.tapButton('Stung? First aid');
  await page.see('Call 112');
  expect(await page.getByTestId('first-aid-step').count()).toBe(5);
});

test('onboarding runs once and ends at the map', async () => {
  const page = await (await island()).phone('/', { onboarded: false });
  for (const button of ['Next', 'Next', 'Next', 'Not now']) await page.tapButton(button);
  await page.see('Updated today, 09:40');
  await page.reload();
  await page.see('Updated today, 09:40');
});

test('the language follows the device and changes without a restart', async () => {
  const page = await (await island()).phone('/settings', { locale: 'de-DE' });
  await page.see('Sprache');
  await page.getByRole('radio', { name: 'Català' }).click();
  await page.see('Llengua');
});

test('five cards say in words what each species looks like, and no two severities look alike', async () => {
  const page = await (await island()).phone('/guide');
  await page.see('Five species to know');
  const cards = await page.getByTestId('species').allInnerTexts();
  expect(cards.filter((card) => /Looks: \w.*Size: .*\d cm/s.test(card))).toHaveLength(5);
  expect(cards.filter((card) => card.includes('Often confused with'))).toEqual([
    expect.stringMatching(/^Barrel jellyfish.*Moon jellyfish/s),
    expect.stringMatching(/^Portuguese man-of-war.*Velella/s),
  ]);
  const fills = await page
    .getByTestId('sting')
    .evaluateAll((badges) => badges.map((badge) => getComputedStyle(badge).backgroundColor));
  expect(new Set(fills).size).toBe(4);
});
