import { test as base, expect } from '@playwright/test';
import { startTestServer, TEST_NOW } from '../../backend/src/testing/server';

export { expect };

/** Every test has its own real backend. Its clock and the browser's both run on from 15 January 2027, 12:00 UTC. */
export const test = base.extend({
  serverEnv: [{}, { option: true }],

  server: async ({ serverEnv }, provide) => {
    const server = await startTestServer({ env: { RATE_LIMIT_PER_MINUTE: '1000000', ...serverEnv } });
    const standing = server.clock.now.bind(server.clock);
    let setAtMs = Date.now();
    server.clock.now = () => new Date(standing().getTime() + Date.now() - setAtMs);
    const url = await server.app.listen({ port: 0, host: '127.0.0.1' });
    const setTime = (instant) => {
      server.clock.set(new Date(instant));
      setAtMs = Date.now();
    };
    await provide({ ...server, url, setTime });
    server.app.server.closeAllConnections();
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  page: async ({ page }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    await page.clock.install({ time: TEST_NOW });
    await provide(page);
    expect(crashes).toEqual([]);
  },

  /** Moves both clocks. */
  travelTo: ({ page, server }, provide) =>
    provide(async (instant) => {
      server.setTime(instant);
      await page.clock.setSystemTime(instant);
    }),

  /** Opens the app at a path as a member made by `server.signUp()`, or as a new one. */
  openAs: ({ page, server }, provide) =>
    provide(async (member, path = '') => {
      member ??= await server.signUp();
      await page.goto('/health');
      await page.evaluate(
        ([id, token]) => {
          localStorage.setItem('session/v1/account', id);
          localStorage.setItem('session-token', token);
        },
        [member.id, member.token],
      );
      await page.goto(`/app/${path}`);
      return member;
    }),
});

/** Screens underneath stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Fails every API call, but still serves the app's own files, so that it can restart as a phone would. */
export async function cutNetwork(page) {
  const isApi = (url) => !url.pathname.startsWith('/app');
  await page.route(isApi, (route) => route.abort());
  return () => page.unroute(isApi);
}
