import type { Db } from '../db/types';
import type { Clock } from './clock';
import type { Mailer } from './mailer';
import type { Settings } from './settings';

/** All that a service may reach. It is every service's first argument. */
export interface Context {
  db: Db;
  clock: Clock;
  mailer: Mailer;
  settings: Settings;
}

/** Who is calling. */
export interface Caller {
  id: string;
  email: string | null;
  isOperator: boolean;
}

export interface Operator extends Caller {
  email: string;
}

/** Logs a failure that the request survives. */
export type Warn = (error: unknown) => undefined;
