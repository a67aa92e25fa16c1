import { expect, test } from 'vitest';
import { startSmtp } from '../testing/smtp';
import { describeError } from './describeError';
import { createMailer } from './mailer';
import { readSettings } from './settings';

test('a code goes through SMTP_URL to that one address, in English and French', async () => {
  const { url, inbox } = await startSmtp();
  const mailer = createMailer(readSettings({ SMTP_URL: url, MAIL_FROM: 'Run Club <codes@example.org>' }));
  await mailer.sendCode("o'neil+run@example.com", '042137', '11111 22222 33333 44444');
  expect(inbox).toMatchObject([{ from: 'codes@example.org', to: ["o'neil+run@example.com"] }]);
  expect(inbox[0].source).toMatch(
    /Subject: 042137 is.*sign-in code is 042137.*code: 11111 22222 33333 44444.*connexion est 042137/s,
  );
});

test('the first operator is the sender by default', async () => {
  const { url, inbox } = await startSmtp();
  await createMailer(readSettings({ SMTP_URL: url, ADMIN_EMAILS: 'a@example.org' })).sendCode(
    'b@example.com',
    '1',
  );
  expect(inbox[0].from).toBe('a@example.org');
});

test('a refused mail is an error, whose description for the log holds no address', async () => {
  const { url } = await startSmtp();
  const failure = await createMailer(readSettings({ SMTP_URL: url }))
    .sendCode('nobody@example.com', '123456')
    .catch(describeError);
  expect(failure).toContain('No mailbox');
  expect(failure).not.toContain('nobody');
});
