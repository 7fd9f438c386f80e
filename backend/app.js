import cors from '@fastify/cors';
import Fastify, { LogController } from 'fastify';
import { guardRoutes } from './auth/guard.js';
import { answerError } from './core/http/answerErrors.js';
import { secureApi } from './core/http/securityHeaders.js';
import { validateWithYup } from './core/http/validation.js';
import { webApp } from './core/http/webApp.js';
import { DOMAINS } from './domains.js';

const MAX_BODY_BYTES = 256 * 1024;

async function api(app, { context }) {
  secureApi(app, context.config);
  guardRoutes(app, context);
  validateWithYup(app, context.clock);

  app.get('/health/v1', { config: { access: 'anyone' } }, async () => {
    await context.db.query('SELECT 1');
    return { status: 'ready' };
  });

  for (const { routes } of DOMAINS) {
    if (routes) await app.register(async (scope) => routes(scope, context));
  }
}

/** The HTTP application, not yet listening. `extend` may add hooks and routes before its own. */
export async function buildApp(context, extend) {
  const app = Fastify({
    loggerInstance: context.log,
    // An address can hold what someone searched for.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  await extend?.(app, context);
  // Tokens travel in a header, never in a cookie, so other origins gain nothing by calling.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  await app.register(api, { prefix: '/api', context });
  await app.register(webApp, { config: context.config });
  return app;
}
