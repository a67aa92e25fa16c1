import { requestCode, verifyCode } from '@charity/rules/contract/auth';
import { requestFor, type Endpoint, type InputArgs, type ReplyOf } from '@charity/rules/contract/endpoint';
import { readReply } from '@charity/rules/contract/errors';
import { updateMe } from '@charity/rules/contract/me';
import type { HouseId } from '@charity/rules/houses';
import { eq } from 'drizzle-orm';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { buildApp, type AppOptions } from '../app';
import { SettableClock } from '../core/clock';
import type { Context } from '../core/context';
import { sha256 } from '../core/hash';
import { readSettings } from '../core/settings';
import { sessions } from '../db/schema/sessions';
import type { OpenDatabase } from '../db/types';
import { openTestDatabase } from './database';

export const TEST_NOW = '2027-01-15T12:00:00.000Z';

function clientFor(app: FastifyInstance, token?: string, beforeRequest?: () => Promise<unknown>) {
  /** Any request, answered raw. */
  async function inject(options: InjectOptions) {
    await beforeRequest?.();
    return app.inject({
      ...options,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...options.headers },
    });
  }

  /** A contract call. A refusal rejects with an `ApiError`, which has `status` and `reply`. */
  async function call<E extends Endpoint>(target: E, ...input: InputArgs<E>): Promise<ReplyOf<E>> {
    const { method, url, json } = requestFor(target, ...input);
    const headers = json === undefined ? {} : { 'content-type': 'application/json' };
    const response = await inject({ method, url, headers, payload: json });
    return readReply(response.statusCode, response.body) as ReplyOf<E>;
  }

  return { inject, call };
}

interface SignUpOptions {
  email?: string;
  /** Water by default; null leaves the House unpicked. */
  houseId?: HouseId | null;
  username?: string;
  displayName?: string;
}

interface TestServerOptions extends AppOptions {
  openDatabase?: () => Promise<OpenDatabase>;
  now?: Date | string;
  /** Settings, as environment variables. */
  env?: Record<string, string>;
}

/** The real app on a new database, with a clock that stands still. Its own `call` and `inject` are a stranger's. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { now = TEST_NOW, env, openDatabase = openTestDatabase, ...appOptions } = options;
  const settings = readSettings({ RATE_LIMIT_PER_MINUTE: '1000000', ...env });
  const database = await openDatabase();
  const clock = new SettableClock(now);
  /** The last codes sent to each address. */
  const codes = new Map<string, string>();
  const longCodes = new Map<string, string>();
  const mailer = {
    async sendCode(email: string, code: string, longCode: string) {
      codes.set(email, code);
      longCodes.set(email, longCode);
    },
  };
  const ctx: Context = { db: database.db, clock, mailer, settings };
  const app = await buildApp(ctx, appOptions);
  const stranger = clientFor(app);
  let memberCount = 0;

  /** Stands for signing in again whenever a test moves the clock. `withToken` gives a client that does not. */
  function staySignedIn(token: string) {
    let renewal = { atMs: clock.now().getTime(), done: Promise.resolve() as Promise<unknown> };
    return () => {
      const now = clock.now();
      if (Math.abs(now.getTime() - renewal.atMs) >= 3_600_000) {
        const ofToken = eq(sessions.tokenHash, sha256(token));
        const done = ctx.db
          .update(sessions)
          .set({ createdAt: now, lastUsedAt: now })
          .where(ofToken)
          .execute();
        renewal = { atMs: now.getTime(), done };
      }
      return renewal.done;
    };
  }

  async function signUp(options: SignUpOptions = {}) {
    const { email = `member${++memberCount}@example.com`, houseId = 'water', ...names } = options;
    await stranger.call(requestCode, { body: { email } });
    const { token } = await stranger.call(verifyCode, { body: { email, code: codes.get(email) ?? '' } });
    const client = clientFor(app, token, staySignedIn(token));
    const user = await client.call(updateMe, { body: { ...names, houseId: houseId ?? undefined } });
    return { ...client, id: user.id, email, token, user };
  }

  return {
    ...stranger,
    app,
    ctx,
    db: ctx.db,
    clock,
    codes,
    longCodes,
    signUp,
    signUpOperator: () => signUp({ email: ctx.settings.operatorEmails[0], houseId: null }),
    withToken: (token: string) => clientFor(app, token),
    close: () => app.close().then(database.close),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestMember = Awaited<ReturnType<TestServer['signUp']>>;
