import { island, MILLOR, sendReport } from './support/visit.ts';

/** Safari's ways: its Permissions API stays at "prompt", and a position's time counts from 2001. */
function actLikeSafari() {
  navigator.permissions.query = async () => ({ state: 'prompt' });
  const locate = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
  window.timesAsked = 0;
  navigator.geolocation.getCurrentPosition = (found, failed, options) => {
    window.timesAsked++;
    if (window.errorCode) failed({ code: GeolocationPositionError[window.errorCode] });
    else locate(({ coords }) => found({ coords, timestamp: Date.now() - Date.UTC(2001) }), failed, options);
  };
}

async function inSafari(path) {
  const page = await (await island()).phone(path, { position: MILLOR });
  await page.addInitScript(actLikeSafari);
  await page.reload();
  return page;
}

describe('in a browser that never says that location is allowed', () => {
  test('Nearby asks only on a tap, tells a refusal from no fix, and then lists beaches', async () => {
    const page = await inSafari('/nearby');
    const failWith = (code) => page.evaluate((name) => void (window.errorCode = name), code);
    await page.see('Allow location');
    expect(await page.evaluate(() => window.timesAsked)).toBe(0);

    await failWith('PERMISSION_DENIED');
    await page.tapButton('Allow location');
    await page.waitForFunction(() => window.timesAsked === 1);
    await page.see('Allow location');

    await failWith('POSITION_UNAVAILABLE');
    await page.clock.runFor(1000);
    await page.tapButton('Allow location');
    await page.getByText('Your location could not be found').waitFor();

    await failWith(null);
    await page.clock.runFor(1000);
    await page.tapButton('Try again');
    expect(await page.getByTestId('beach-row').first().innerText()).toContain('Cala Millor');
  });

  test('a report can be sent', async () => {
    const page = await inSafari('/beach/cala-millor');
    await sendReport(page, 'Jellyfish seen');
    await page.seeLevel('Elevated');
  });
});
