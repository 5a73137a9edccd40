import { expect, it } from 'vitest';
import { readConfig } from './config';

it.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://localhost/db'],
  ['SMTP_URL', 'localhost:25'],
  ['FEED_URL', 'not an address'],
  ['BILLING', 'free'],
  ['TOKEN_SECRET', 'short'],
  ['TRUST_PROXY', 'yes'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`Bad setting ${name}:`);
});

it('listens on loopback by default, and takes an empty value as unset', () => {
  expect(readConfig({ PORT: '', FEED_URL: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: 0,
  });
});

it('grants Pro on request only while no one else can sign in', () => {
  const SMTP_URL = 'smtp://127.0.0.1:2525';
  expect(readConfig({}).BILLING).toBe('local');
  expect(readConfig({ SMTP_URL }).BILLING).toBe('stores');
  expect(readConfig({ SMTP_URL, BILLING: 'local' }).BILLING).toBe('local');
});
