import fastifyStatic from '@fastify/static';
import { answerNotFound } from './answerErrors.js';
import { secureWebApp } from './securityHeaders.js';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

const cacheControlFor = (file) =>
  NAMED_BY_CONTENT.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';

const isScreenAddress = ({ method, url }) =>
  ['GET', 'HEAD'].includes(method) && !/^\/(api\b|_|assets\/)/.test(url);

/** Serves the web build in `webRoot`, if any. Every screen's address answers with the same page. */
export async function webApp(app, { config }) {
  const root = config.webRoot;
  await secureWebApp(app, config);
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, file) => reply.header('cache-control', cacheControlFor(file)),
    });
  }
  app.setNotFoundHandler((request, reply) =>
    root && isScreenAddress(request) ? reply.sendFile('index.html') : answerNotFound(),
  );
}
