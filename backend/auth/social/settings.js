import { line, list, record } from '../../../rules/fields.js';
import { StartupError } from '../../core/errors.js';
import { demand, hostOf, isLoopback } from '../../core/settings.js';

/** Plain http is for a provider on this machine only. */
export function isSafeAddress(address) {
  const url = URL.parse(address);
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback(hostOf(url)));
}

const needed = (key, max) => line(key, max).required(`Each provider needs its ${key}.`);

const NOT_AN_OBJECT = 'Each provider must be an object.';

const providersSchema = list(
  'It',
  record(
    {
      name: needed('name', 40),
      issuer: needed('issuer', 500).test(
        'https',
        'An issuer must be an https:// address.',
        (issuer) => !issuer || isSafeAddress(issuer),
      ),
      clientId: needed('clientId', 500),
      clientSecret: line('clientSecret', 2000),
    },
    NOT_AN_OBJECT,
  ),
);

/** The OIDC_PROVIDERS setting. Its faults never quote it, since it holds secrets. */
export function readSocialProviders({ OIDC_PROVIDERS: text }) {
  if (!text?.trim()) return [];
  let providers;
  try {
    providers = providersSchema.validateSync(JSON.parse(text));
  } catch (error) {
    const reason = error instanceof SyntaxError ? 'It is not valid JSON.' : error.message;
    throw new StartupError(`OIDC_PROVIDERS cannot be used. ${reason}`);
  }
  demand(
    new Set(providers.map(({ name }) => name)).size === providers.length,
    'OIDC_PROVIDERS cannot be used. Two providers have the same name.',
  );
  return providers;
}
