const SECRETS = ['Acme', '12345.67', 'ada@example.com', 'secret-token'];

function load(dsn) {
  jest.resetModules();
  jest.doMock('react-native-config', () => ({ SENTRY_DSN: dsn }));
  global.fetch = jest.fn(async () => ({ status: 200, headers: new Map() }));
  return require('./crashReports');
}

beforeAll(() => {
  jest.useFakeTimers({ advanceTimers: true });
  global.__DEV__ = false;
});

it('starts nothing without a DSN', async () => {
  const { reportCrash, startCrashReports } = load('');
  await reportCrash(new Error('Broken'));
  expect(await startCrashReports()).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
});

it('sends the kind and place of an error, and nothing of the user', async () => {
  const { reportCrash, startCrashReports } = load('http://key@127.0.0.1:9/1');
  await startCrashReports();
  const Sentry = require('@sentry/react-native');
  const text = SECRETS.join(' ');
  Sentry.setUser({ email: text });
  Sentry.setExtra('holding', text);
  Sentry.addBreadcrumb({ message: text, data: { url: `/search?q=${text}` } });
  const error = new TypeError(text, { cause: new Error(text) });
  error.stack = `TypeError: ${text}\n    at ${text}\n    at save (address at index.android.bundle:1:4242)`;

  await reportCrash(error);
  await reportCrash({ name: 'Acme', amount: '12345.67' });
  await reportCrash(text);
  await Sentry.flush();

  const sent = fetch.mock.calls.map(([, { body }]) => `${body}`);
  expect(sent).toHaveLength(3);
  expect(sent.join()).toMatch(/"type":"TypeError".*"function":"save"/);
  expect(SECRETS.filter(secret => sent.join().includes(secret))).toEqual([]);
  expect(Sentry.getClient().getOptions().enableNative).toBe(false);
});
