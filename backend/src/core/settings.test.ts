import { generateKeyPairSync } from 'node:crypto';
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

test("the reviewer's account is off by default, needs both settings, and is never an operator's", () => {
  const reviewer = { REVIEWER_EMAIL: 'review@example.org', REVIEWER_CODE: '12345 67890 12345 67890' };
  expect(readSettings(PRODUCTION).reviewer).toBeUndefined();
  expect(readSettings({ ...PRODUCTION, ...reviewer }).reviewer.code).toBe('12345678901234567890');
  expect(() => readSettings({ ...reviewer, REVIEWER_CODE: '' })).toThrow('REVIEWER_CODE');
  expect(() => readSettings({ ...PRODUCTION, ...reviewer, REVIEWER_EMAIL: 'ANA@example.org' })).toThrow(
    'REVIEWER_EMAIL',
  );
});

test.each(['\n', '\r\n', '\\n', ' ', ''])('an Apple key is read with its line breaks as %j', (lineBreak) => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const APPLE_PRIVATE_KEY = privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', lineBreak);
  const { apple } = readSettings({
    APPLE_BUNDLE_ID: 'org.example',
    APPLE_TEAM_ID: 'T',
    APPLE_KEY_ID: 'K',
    APPLE_PRIVATE_KEY,
  });
  expect(apple.signer.key.equals(privateKey)).toBe(true);
});

test('half of an Apple key is refused', () => {
  expect(() => readSettings({ APPLE_BUNDLE_ID: 'org.example', APPLE_TEAM_ID: 'T' })).toThrow('APPLE_KEY_ID');
});
