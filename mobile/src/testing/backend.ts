import { requestCode, verifyCode } from '@charity/rules/contract/auth';
import { requestFor } from '@charity/rules/contract/endpoint';
import { readReply } from '@charity/rules/contract/errors';
import { updateMe } from '@charity/rules/contract/me';
import { randomUUID } from 'node:crypto';
import { startSession } from '../services/session';

const realFetch = fetch;

/** Calls the backend as another device would, even while the app's own network is cut. */
const callerWith = (token) => async (target, input) => {
  const { method, url, json } = requestFor(target, input);
  const headers = {
    ...(json && { 'content-type': 'application/json' }),
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const response = await realFetch(process.env.TEST_SERVER_URL + url, { method, headers, body: json });
  return readReply(response.status, await response.text());
};

export const newEmail = () => `${randomUUID()}@example.com`;
export const codeSentTo = async (email) => (await realFetch(`${process.env.TEST_INBOX_URL}/${email}`)).text();

export async function signUp({ email = newEmail(), ...profile } = {}) {
  await callerWith()(requestCode, { body: { email } });
  const { token } = await callerWith()(verifyCode, { body: { email, code: await codeSentTo(email) } });
  const call = callerWith(token);
  const user = await call(updateMe, { body: { houseId: 'water', ...profile } });
  return { id: user.id, email, token, user, call };
}

/** A new member, signed in on this device. */
export async function signIn(profile) {
  const member = await signUp(profile);
  await startSession(member.id, member.token);
  return member;
}

/** Fails every request of the app until the returned function is called. */
export function cutNetwork() {
  const spy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  return () => spy.mockRestore();
}
