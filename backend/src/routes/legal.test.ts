import { getOperatorDetails, saveOperatorDetails } from '@charity/rules/contract/operatorDetails';
import { listAuditLog } from '@charity/rules/contract/operators';
import { getFeatures } from '@charity/rules/contract/server';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../testing/server';

let server, operator, starting;
beforeEach(async () => {
  server = await startTestServer();
  operator = await server.signUpOperator();
  starting = await operator.call(getOperatorDetails);
});
afterEach(() => server.close());

const page = async (url, headers) => (await server.inject({ url, headers })).body;
const save = (changes) =>
  operator.call(saveOperatorDetails, {
    body: { ...starting, name: 'Example Club', contact: 'hello@example.org', ...changes },
  });
const withPrivacy = (en) => ({ ...starting.texts, privacy: { ...starting.texts.privacy, en } });

test("both pages are public from the first start, in the reader's language", async () => {
  expect(await page('/privacy')).toContain('<h2>What we store, and why</h2>');
  expect(await page('/terms', { 'accept-language': 'fr-FR,en;q=0.5' })).toContain('<h2>Points et dons</h2>');
  expect(await page('/terms?lang=en', { 'accept-language': 'fr' })).toContain('amounts depend on revenue');
  expect((await server.call(getFeatures)).operatorName).toBeNull();
});

test("the operator's words are published as text, never as markup or script", async () => {
  await save({
    name: 'Run & <b>Give',
    texts: withPrivacy('<script>alert(1)</script> [x](javascript:alert(1))'),
  });
  const html = await page('/privacy');
  expect(html).toContain('Run &amp; &lt;b&gt;Give');
  expect(html).toContain('hello@example.org');
  expect(html).not.toMatch(/<script|href="javascript/);
  expect((await server.call(getFeatures)).operatorName).toBe('Run & <b>Give');
});

test('a text is marked as the starting one until it is edited, and emptying it brings that back', async () => {
  const edited = await save({ texts: withPrivacy('Our own words.') });
  expect(edited.isStartingText).toEqual({ privacy: { en: false, fr: true }, terms: { en: true, fr: true } });
  expect((await save({ version: 1, texts: withPrivacy(' ') })).texts).toEqual(starting.texts);
});

test('a repeated save is logged once, and a stale one is refused', async () => {
  expect(await save()).toEqual(await save());
  expect((await operator.call(listAuditLog, { query: {} })).entries).toHaveLength(1);
  await expect(save({ name: 'Another' })).rejects.toMatchObject({ reply: { code: 'stale_version' } });
});
