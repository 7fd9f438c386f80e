import helmet from '@fastify/helmet';

const HSTS_SECONDS = 365 * 24 * 60 * 60;

const WEB_APP_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Photos are fetched with the token, or picked on the device, and then shown from memory.
  imgSrc: ["'self'", 'data:', 'blob:'],
  // 'self' includes the socket.
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** True when clients reach the server over HTTPS, its own or a proxy's. */
const isEncrypted = ({ tls, trustedProxies }) => Boolean(tls || trustedProxies);

export const secureWebApp = (app, config) =>
  app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: WEB_APP_POLICY },
    strictTransportSecurity: isEncrypted(config) && {
      maxAge: HSTS_SECONDS,
      includeSubDomains: false,
    },
    frameguard: { action: 'deny' },
    // It would cut the social sign-in's popup off from the page that waits for it.
    crossOriginOpenerPolicy: false,
    // Browsers warn of it over the plain HTTP of a demo on the local network.
    originAgentCluster: false,
  });

/** An API answer is never a page, so it needs only these. Helmet would rebuild its set each time. */
export function secureApi(app, config) {
  const headers = {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
    ...(isEncrypted(config) && { 'strict-transport-security': `max-age=${HSTS_SECONDS}` }),
  };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
