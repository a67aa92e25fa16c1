import { expect, test } from 'vitest';
import { readSettings } from './settings';

const PRODUCTION = {
  NODE_ENV: 'production',
  DATABASE_URL: 'postgres://localhost/charity',
  SMTP_URL: 'smtps://mail.example.org',
  ADMIN_EMAILS: ' Ana@Example.org; bo@example.org, ',
};

test('with nothing set, or only blanks, the server is local and private', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    localMode: true,
    host: '127.0.0.1',
    port: 3000,
    databaseUrl: undefined,
    operatorEmails: ['admin@example.com'],
    sandboxPurchases: true,
    trustedProxies: undefined,
    apple: undefined,
  });
});

test('production has none of the local conveniences, unless sandbox purchases are asked for', () => {
  expect(readSettings(PRODUCTION)).toMatchObject({
    localMode: false,
    sandboxPurchases: false,
    operatorEmails: ['ana@example.org', 'bo@example.org'],
  });
  expect(readSettings({ ...PRODUCTION, SANDBOX_PURCHASES: 'true' }).sandboxPurchases).toBe(true);
});

test('a server that sends real mail has none of them either, though NODE_ENV was forgotten', () => {
  expect(readSettings({ SMTP_URL: PRODUCTION.SMTP_URL })).toMatchObject({
    localMode: false,
    sandboxPurchases: false,
    operatorEmails: [],
  });
});

test('every problem is reported at once', () => {
  expect(() => readSettings({ NODE_ENV: 'production', PORT: 'eighty' })).toThrow(
    /DATABASE_URL.*SMTP_URL.*ADMIN_EMAILS.*PORT/s,
  );
});

test.each([
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:secret@host/db'],
  ['SMTP_URL', 'user:secret@mail.example.org'],
  ['ADMIN_EMAILS', 'ana'],
  ['TRUSTED_PROXIES', 'true'],
  ['SANDBOX_PURCHASES', 'maybe'],
  ['APPLE_PRIVATE_KEY', 'secret'],
])('a bad %s is named, and its value is not repeated', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
  expect(() => readSettings({ [name]: value })).not.toThrow('secret');
});

test('half of an Apple key is refused', () => {
  expect(() => readSettings({ APPLE_BUNDLE_ID: 'org.example', APPLE_TEAM_ID: 'T' })).toThrow('APPLE_KEY_ID');
});
