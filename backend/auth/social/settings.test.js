import assert from 'node:assert/strict';
import { test } from 'node:test';
import { StartupError } from '../../core/errors.js';
import { readSocialProviders } from './settings.js';

const PROVIDER = {
  name: 'Example',
  issuer: 'https://id.example.test',
  clientId: 'app',
  clientSecret: 'hush',
};

const read = (value) =>
  readSocialProviders({
    OIDC_PROVIDERS: typeof value === 'string' ? value : JSON.stringify(value),
  });

test('providers are optional, and read as they are written', () => {
  assert.deepEqual(readSocialProviders({}), []);
  assert.deepEqual(read(' '), []);
  assert.deepEqual(read([PROVIDER]), [PROVIDER]);
});

test('a faulty setting names its fault and never the secret', () => {
  const faults = [
    ['[{"clientSecret": hush}]', /not valid JSON/],
    [PROVIDER, /must be a list/],
    [['hush'], /must be an object/],
    [[{ ...PROVIDER, clientId: '' }], /needs its clientId/],
    [[{ ...PROVIDER, issuer: 'http://id.example.test' }], /https/],
    [[{ ...PROVIDER, issuer: 'id.example.test' }], /https/],
    [[PROVIDER, PROVIDER], /same name/],
  ];
  for (const [value, reason] of faults) {
    assert.throws(() => read(value), StartupError);
    assert.throws(() => read(value), reason);
    assert.throws(
      () => read(value),
      ({ message }) => !message.includes('hush'),
    );
  }
});
