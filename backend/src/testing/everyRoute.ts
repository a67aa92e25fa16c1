import { requestFor } from '@charity/rules/contract/endpoint';
import type { InjectOptions } from 'fastify';
import { ACCOUNTS_ROWS } from './routeRows/accounts';
import { ACTIVITIES_ROWS } from './routeRows/activities';
import { FUND_ROWS } from './routeRows/fund';
import { PLANS_ROWS } from './routeRows/plans';
import { PROGRAMS_ROWS } from './routeRows/programs';
import { SERVER_ROWS } from './routeRows/server';
import { SOCIAL_ROWS } from './routeRows/social';
import { TRANSPARENCY_ROWS } from './routeRows/transparency';
import type { Input, RouteRow } from './routeRows/row';

/** Who may call each route, and a request that is valid for them. It is written apart from the contracts on purpose. */
export const EVERY_ROUTE: RouteRow[] = [
  ...SERVER_ROWS,
  ...ACCOUNTS_ROWS,
  ...ACTIVITIES_ROWS,
  ...SOCIAL_ROWS,
  ...PLANS_ROWS,
  ...PROGRAMS_ROWS,
  ...TRANSPARENCY_ROWS,
  ...FUND_ROWS,
];

export function requestOf(route: string, { file, ...input }: Input = {}): InjectOptions {
  const [verb, path] = route.split(' ');
  const { method, url, json } = requestFor({ method: verb, path }, input);
  if (!file) return { method, url, payload: json, headers: { 'content-type': 'application/json' } };
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(file)]), 'receipt.png');
  return { method, url, payload: form };
}
