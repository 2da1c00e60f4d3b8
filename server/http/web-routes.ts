import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { NOT_FOUND, refuse } from './errors.ts';

export const API_PATH = /^\/(forecast|health|reports|beaches)([/?]|$)/;

/** Expo puts a content hash in the name of every script and asset. */
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** A missing script or a mistyped API call must fail, where any other path is the app's to route. */
function isAppRoute(url: string): boolean {
  return !API_PATH.test(url) && !/^\/(_expo|assets)\/|^[^?]*\.\w+(\?|$)/.test(url);
}

/** A plugin of its own, so that the headers meant for pages do not weigh on every API reply. */
export async function webRoutes(app: FastifyInstance, { webDir }: { webDir: string }): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // The defaults would upgrade requests to https, and so break the app on a LAN address.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    // Whether a host is https for good is known only to the proxy that holds its certificate.
    strictTransportSecurity: false,
    xFrameOptions: { action: 'deny' },
  });

  await app.register(serveStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
    // Both rest on size and date, which two releases' pages can share once they are packed.
    etag: false,
    lastModified: false,
  });

  app.setNotFoundHandler((request, reply) =>
    ['GET', 'HEAD'].includes(request.method) && isAppRoute(request.url)
      ? reply.sendFile('index.html')
      : refuse(reply, NOT_FOUND),
  );
}
