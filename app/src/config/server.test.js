import Constants from 'expo-constants';

function configure(apiUrl, { release }) {
  let server;
  Constants.expoConfig.extra.apiUrl = apiUrl;
  jest.isolateModules(() => {
    jest.replaceProperty(global, '__DEV__', !release);
    server = require('./server');
  });
  return server;
}

afterEach(() => jest.restoreAllMocks());

test('a release build refuses a plain-HTTP address, or none', () => {
  expect(configure('http://vets.example.test', { release: true }).SERVER_PROBLEM).toMatch(
    /not encrypted/,
  );
  expect(configure(undefined, { release: true }).SERVER_PROBLEM).toMatch(/API_URL/);
});

test('a release build talks HTTPS and WSS', () => {
  expect(configure(' https://vets.example.test/ ', { release: true })).toMatchObject({
    SERVER_PROBLEM: null,
    API_URL: 'https://vets.example.test/api',
    SOCKET_URL: 'wss://vets.example.test/api/realtime/v1',
  });
});

test('a development build may use plain HTTP', () => {
  expect(
    configure('http://laptop.example.test:3000', { release: false }).SERVER_PROBLEM,
  ).toBeNull();
});
