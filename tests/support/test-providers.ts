import { startStandIns } from '../../server/stand-ins/providers.ts';

/** A light offshore breeze for east-facing beaches. */
export const MILD_WEATHER = { windKmh: 10, windFromDeg: 270, waveM: 0.2, waveFromDeg: 270 };

/**
 * The stand-in providers, with a record of their calls.
 *
 * - `weather(cell, date)` and `sightings` (a list, or a function of the island's date) are read at each call.
 * - `switches.providersFailing` is true, or a list of sources, for HTTP 503.
 * - `answers[source] = (response, url) => …` takes over that source's replies.
 */
export async function startTestProviders(options, switches = { providersFailing: false }) {
  const calls = [];
  const answers = {};
  const standIns = await startStandIns({
    now: options.now ?? (() => new Date()),
    weather: (cell, date) => options.weather?.(cell, date) ?? MILD_WEATHER,
    sightings: (today) =>
      typeof options.sightings === 'function' ? options.sightings(today) : (options.sightings ?? []),
    intercept(source, request, response) {
      const url = new URL(request.url, 'http://127.0.0.1');
      calls.push({ source, url, headers: request.headers });
      const failing = switches.providersFailing;
      if (failing === true || (failing && failing.includes(source))) response.writeHead(503).end();
      else if (answers[source]) answers[source](response, url);
      else return false;
      return true;
    },
  });
  return { ...standIns, calls, answers, switches };
}

/** An entry for `answers`. A string is sent as it is, anything else as JSON. */
export function answerWith(body, status = 200) {
  return (response) => response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}
