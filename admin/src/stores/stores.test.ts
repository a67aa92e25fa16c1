import { expect, test, vi } from 'vitest';
import stored from './fixtures/v1.json';

const items = new Map(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]));
const localStorage = { getItem: (key: string) => items.get(key) ?? null, setItem: items.set.bind(items) };
vi.stubGlobal('window', { localStorage });

test("the first release's session opens", async () => {
  const { authorization } = await import('./sessionStore');
  expect(authorization()).toEqual({ authorization: 'Bearer sample-token' });
});

test("the first release's unsaved entries open, for the operator who typed them only", async () => {
  const { handUnsavedTo, useUnsavedStore } = await import('./unsavedStore');
  handUnsavedTo(stored['back-office.unsaved'].state.operatorId);
  expect(useUnsavedStore.getState().forms['2026-12/revenue']?.typed).toMatchObject({
    revenueAmount: '1 234,56',
  });

  handUnsavedTo('another operator');
  expect(useUnsavedStore.getState().forms).toEqual({});
});
