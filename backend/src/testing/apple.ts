import { exportJWK, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { TEST_NOW } from './server';

const APPLE = 'https://appleid.apple.com';
const BUNDLE_ID = 'org.example.run';

export const newSigningKey = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

/** A stand-in for Apple's three addresses, written from their description. It has never met the real ones. */
export async function startAppleStandIn() {
  const signing = newSigningKey();
  const team = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const state = { isDown: false, revoked: [] as string[] };

  async function answer(path: string | undefined, form: URLSearchParams): Promise<object | undefined> {
    if (state.isDown) throw new Error('Down');
    if (path === '/auth/keys')
      return { keys: [{ ...(await exportJWK(signing.publicKey)), kid: 'one', alg: 'RS256' }] };
    await jwtVerify(form.get('client_secret'), team.publicKey, {
      issuer: 'TEAM',
      subject: form.get('client_id'),
      audience: APPLE,
      currentDate: new Date(TEST_NOW),
    });
    if (path === '/auth/token') return { refresh_token: `refresh-${form.get('code')}` };
    state.revoked.push(form.get('token'));
  }

  const http = createServer(async (request, response) => {
    await answer(request.url, new URLSearchParams(await text(request))).then(
      (body) => response.end(JSON.stringify(body)),
      () => response.writeHead(state.isDown ? 503 : 400).end(),
    );
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');

  return {
    state,
    env: {
      APPLE_URL: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: String(team.privateKey.export({ type: 'pkcs8', format: 'pem' })).replaceAll(
        '\n',
        '\\n',
      ),
    },
    issue: (claims: JWTPayload, key: KeyObject = signing.privateKey) =>
      new SignJWT({ iss: APPLE, aud: BUNDLE_ID, exp: Date.parse(TEST_NOW) / 1000 + 600, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'one' })
        .sign(key),
    close: () => http.close(),
  };
}
