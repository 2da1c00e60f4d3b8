// Runs in the browser, as a file of its own because the Content-Security-Policy allows no inline script.

/** The scripts that the app loads with import(). The build writes the list in. */
declare const LAZY_SCRIPTS: string[];

const JUST_OPENED_MS = 10_000;

/** Once a page holds all of its code, a new release can remove the files without breaking it. */
function loadLazyScripts(): void {
  for (const src of LAZY_SCRIPTS)
    document.body.append(Object.assign(document.createElement('script'), { src }));
}

/**
 * A page opens from the saved release, so that a weak signal never holds it up. If a new one then arrives
 * before anyone has used the page, it starts again on that. A page in use is left alone.
 */
function restartOnNewRelease(workers: ServiceWorkerContainer): void {
  const inUse = new AbortController();
  const { signal } = inUse;
  setTimeout(() => inUse.abort(), JUST_OPENED_MS);
  for (const type of ['pointerdown', 'click', 'keydown', 'input', 'wheel']) {
    addEventListener(type, () => inUse.abort(), { capture: true, passive: true, signal });
  }
  workers.addEventListener('controllerchange', () => location.reload(), { signal });
}

async function keepLatestRelease(workers: ServiceWorkerContainer): Promise<void> {
  try {
    const registration = await workers.register('/service-worker.js');
    if (registration.active) await registration.update();
  } catch {
    // With no signal the saved release stays, until the page is next shown.
  }
}

addEventListener('load', loadLazyScripts);

// Browsers offer service workers only over https and on localhost.
if ('serviceWorker' in navigator) {
  const workers = navigator.serviceWorker;
  if (workers.controller) restartOnNewRelease(workers);
  addEventListener('load', () => keepLatestRelease(workers));
  document.addEventListener('visibilitychange', () => document.hidden || keepLatestRelease(workers));
}
