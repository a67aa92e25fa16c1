import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export interface Mailer {
  sendCode(email: string, code: string, longCode: string): Promise<void>;
}

/** Someone is waiting at the sign-in screen, so a silent mail server must fail in seconds, not minutes. */
const TIMEOUTS_MS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 5000,
  socketTimeout: 10_000,
};

const consoleMailer: Mailer = {
  sendCode(email, code, longCode) {
    console.log(`Sign-in code for ${email}: ${code}\n  Long code, if that one is refused: ${longCode}`);
    return Promise.resolve();
  },
};

// The reader's language is not known before sign-in, so the mail is in both.
const codeMail = (code: string, longCode: string) => ({
  subject: `${code} is your Charity Running Tracker code`,
  text: [
    `Your sign-in code is ${code}. It works once, for ten minutes.`,
    `If it is refused, enter this long code: ${longCode}`,
    'If you did not ask for it, ignore this email.',
    '',
    `Votre code de connexion est ${code}. Il est valable une seule fois, pendant dix minutes.`,
    `S’il est refusé, saisissez ce code long : ${longCode}`,
    'Si vous ne l’avez pas demandé, ignorez cet e-mail.',
  ].join('\r\n'),
});

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  if (!smtpUrl) return consoleMailer;
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS_MS });
  return {
    async sendCode(email, code, longCode) {
      await transport.sendMail({
        from: mailFrom,
        to: { name: '', address: email },
        ...codeMail(code, longCode),
      });
    },
  };
}
