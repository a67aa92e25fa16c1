import { listActivities } from '@charity/rules/contract/activities';
import { uploadOf } from '@charity/rules/testing/uploads';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { loadQueue } from '../queueStorage';
import { startSync } from '../syncLoop';

const realFetch = fetch;
const stops = [];

afterEach(() => {
  for (const stop of stops.splice(0)) stop();
  globalThis.fetch = realFetch;
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

/** Each `slot` is a different hour of one past day. */
export function runAt(slot, changes = {}) {
  const startedAt = new Date(Date.UTC(2026, 11, 10, slot)).toISOString();
  return uploadOf({ id: randomUUID(), startedAt, ...changes });
}

/** Starts sending, as a launch of the app does. */
export function launchSync(member) {
  const listener = { onAnswer: jest.fn(), onSynced: jest.fn(), onError: jest.fn() };
  const stop = startSync(member.id, listener);
  stops.push(stop);
  return { ...listener, stop };
}

/** Stands between the app and the server. `pass` forwards the request. */
export function intercept(handle) {
  globalThis.fetch = jest.fn(async (url, init) => handle({ url, ...init }, () => realFetch(url, init)));
  return globalThis.fetch;
}

export const refuse = (status, code) => ({
  status,
  headers: new Headers(),
  text: async () => JSON.stringify({ code, message: code }),
});

export const queued = async (member) => [...(await loadQueue(member.id)).changes.values()];
export const drained = (member) => waitFor(async () => expect(await queued(member)).toEqual([]));
export const onServer = async (member) => (await member.call(listActivities, { query: {} })).activities;
