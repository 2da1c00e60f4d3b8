import { BEACH_BY_ID } from '../../src/config/beaches.ts';
import { island, MILLOR } from './support/visit.ts';

const BERLIN = { lat: 52.52, lon: 13.4 };
const rows = (page) => page.getByTestId('beach-row').filter({ visible: true });
const moveTo = (page, { lat, lon }, accuracy = 10) =>
  page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });

/** The list recycles its rows, so their order in the page is not that on the screen. */
const topRowIs = (page, name) =>
  page.waitForFunction((wanted) => {
    const top = (row) => row.getBoundingClientRect().top;
    const shown = [...document.querySelectorAll('[data-testid=beach-row]')].filter((row) => top(row) > 60);
    return shown.sort((first, second) => top(first) - top(second))[0]?.ariaLabel.startsWith(wanted);
  }, name);

/** Of the list that is in sight. */
const scrollTop = (page, to) =>
  rows(page)
    .first()
    .evaluate((row, y) => {
      let list = row;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      if (y) list.scrollTop = y;
      return list.scrollTop;
    }, to);

test('search takes names as people write them', async () => {
  const page = await (await island()).phone('/');
  for (const [typed, name] of [
    ['cala millor mallorca', 'Cala Millor'],
    ['es trench mallor', 'Es Trenc'],
    ['Sta. Ponsa', 'Santa Ponça'],
  ]) {
    await page.getByRole('searchbox').fill(typed);
    await topRowIs(page, name);
  }
});

test('a scrolled list is in its place after a visit to a beach', async () => {
  const page = await (await island()).phone('/');
  await page.tapButton('Show as a list');
  await rows(page).nth(8).waitFor();
  await scrollTop(page, 3000);
  await page.clock.runFor(1000);
  const before = await scrollTop(page);
  await page.mouse.click(100, 500);
  await page.see('Next three days');
  await page.tapButton('Back');
  expect([before > 2000, await scrollTop(page)]).toEqual([true, before]);
});

describe('Nearby', () => {
  test('leads with the beach that the user is at, and its report sheet', async () => {
    const page = await (await island()).phone('/nearby', { position: MILLOR });
    await page.see('You are at Cala Millor');
    await page.tapButton('Report');
    await page.see('What do you see at Cala Millor?');
  });

  test('starts at the top after the user has moved', async () => {
    const page = await (await island()).phone('/nearby', { position: MILLOR });
    await topRowIs(page, 'Cala Millor');
    await scrollTop(page, 1500);
    await page.tapTab('Guide');
    await moveTo(page, BEACH_BY_ID.get('es-trenc'));
    await page.tapTab('Nearby');
    await topRowIs(page, 'Es Trenc');
    expect(await scrollTop(page)).toBe(0);
  });

  test('says when its position is vague or could not be updated, and keeps its list', async () => {
    const page = await (await island()).phone('/nearby', { position: MILLOR });
    await topRowIs(page, 'Cala Millor');
    await moveTo(page, MILLOR, 5000);
    await page.tapButton('Refresh');
    await page.getByText('They may be off by 5.0 km.').waitFor();

    await page.evaluate(() => {
      navigator.geolocation.getCurrentPosition = (_, failed) => failed({ code: 2 });
    });
    await page.tapButton('Refresh');
    await page.getByText('Your location could not be updated.').waitFor();
    await topRowIs(page, 'Cala Millor');
  });

  test.each([
    ['far from the island', BERLIN],
    ['with location refused', undefined],
  ])('%s, measures from a chosen place and remembers it', async (_, position) => {
    const page = await (await island()).phone('/nearby', { position });
    await page.tapButton('Choose a place');
    await page.getByRole('searchbox', { name: 'Town or resort' }).fill('CALA millor ');
    await page.tapButton('Cala Millor');
    await page.see('Distances from Cala Millor');
    await page.reload();
    await page.see('Distances from Cala Millor');
    await topRowIs(page, 'Cala Millor');
  });
});
