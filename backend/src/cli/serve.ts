import { buildApp } from '../app';
import { systemClock } from '../core/clock';
import { consoleMailer } from '../core/mailer';
import type { Settings } from '../core/settings';
import { openDatabase } from '../db/open';

export async function serve(settings: Settings): Promise<void> {
  const database = await openDatabase(settings);
  const app = await buildApp({ db: database.db, clock: systemClock, mailer: consoleMailer, settings });
  app.addHook('onClose', () => database.close());
  const address = await app.listen({ port: settings.port, host: settings.host });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  console.log(
    `Charity Running Tracker is ready.\n  App:         ${address}/app\n  Back office: ${address}/admin`,
  );
  console.log(
    `Sign in with any email; its code is printed here. The operator is ${settings.operatorEmails[0]}.`,
  );
}
