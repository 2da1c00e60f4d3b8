import type { IncomingMessage } from 'node:http';

import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { NOT_FOUND, refuse } from './errors.ts';

export const API_PATH = /^\/(forecast|health|reports|beaches)([/?]|$)/;

/** Expo puts a content hash in the name of every script and asset. */
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** Every file and API call has such a path, and neither the router nor the file server refuses one. */
const PLAIN_PATH = /^(\/[\w@+[\]()-][\w@+[\]().-]{0,99})+$/;

const isRead = ({ method }: IncomingMessage): boolean => method === 'GET' || method === 'HEAD';

function isNavigation(request: IncomingMessage): boolean {
  return isRead(request) && (request.headers.accept?.includes('text/html') ?? false);
}

/**
 * Sends the app's own paths to its page before Fastify decodes them, since the app has the not-found screen.
 * A missing script or a mistyped API call must still fail.
 */
export function appPageOrUrl(request: IncomingMessage): string {
  const { url = '/' } = request;
  const [path = ''] = url.split('?', 1);
  const isAppRoute = !API_PATH.test(path) && !/^\/(_expo|assets)\/|\./.test(path);
  return (isRead(request) && isAppRoute) || (isNavigation(request) && !PLAIN_PATH.test(path)) ? '/' : url;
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
    isNavigation(request.raw) ? reply.code(404).sendFile('index.html') : refuse(reply, NOT_FOUND),
  );
}
