import fastifyStatic from '@fastify/static';
import { notFound } from '../errors.js';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\./;

const cacheControlFor = (file) =>
  NAMED_BY_CONTENT.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';

const isScreenAddress = ({ method, url }) => method === 'GET' && !/^\/(api\/|_|assets\/)/.test(url);

/** Serves the web build in `root`, if any. Every screen's address answers with the same page. */
export async function serveWebApp(app, root) {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, file) => reply.header('cache-control', cacheControlFor(file)),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (root && isScreenAddress(request)) return reply.sendFile('index.html');
    throw notFound('address');
  });
}
