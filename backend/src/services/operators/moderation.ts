import { eq } from 'drizzle-orm';
import type { Context, Operator } from '../../core/context';
import { notFound, refusal } from '../../core/refusals';
import { activities } from '../../db/schema/activities';
import { users, type User } from '../../db/schema/users';
import type { Tx } from '../../db/types';
import { isOperator, randomNames } from '../accounts/accounts';
import { dropAvatar } from '../accounts/avatars';
import { recordAudit } from './audit';

export interface Decision {
  operator: Operator;
  /** Of the account, or of the activity whose title is cleared. */
  id: string;
  reason: string;
}

const log = (tx: Tx, { clock }: Context, action: string, { operator, id, reason }: Decision) =>
  recordAudit(tx, { operator, at: clock.now(), action, subject: id, details: { reason } });

function moderate(
  ctx: Context,
  action: string,
  decision: Decision,
  change: (tx: Tx, user: User) => Promise<unknown>,
) {
  return ctx.db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, decision.id)).for('no key update');
    if (!user) throw notFound('runner');
    await change(tx, user);
    await log(tx, ctx, action, decision);
  });
}

export const resetNames = (ctx: Context, decision: Decision) =>
  moderate(ctx, 'name_cleared', decision, async (tx, { id }) => {
    let names = randomNames();
    while (await tx.$count(users, eq(users.username, names.username))) names = randomNames();
    await tx.update(users).set(names).where(eq(users.id, id));
  });

export const removePhoto = (ctx: Context, decision: Decision) =>
  moderate(ctx, 'photo_cleared', decision, (tx, { id }) => dropAvatar(tx, id));

export const suspend = (ctx: Context, decision: Decision) =>
  moderate(ctx, 'account_suspended', decision, (tx, { id, email }) => {
    if (isOperator(ctx.settings, email)) {
      throw refusal(
        409,
        'is_operator',
        'An operator cannot be suspended. Remove the address from ADMIN_EMAILS first.',
      );
    }
    return tx.update(users).set({ suspensionReason: decision.reason }).where(eq(users.id, id));
  });

export const reinstate = (ctx: Context, decision: Decision) =>
  moderate(ctx, 'account_reinstated', decision, (tx, { id }) =>
    tx.update(users).set({ suspensionReason: null }).where(eq(users.id, id)),
  );

export function removeTitle(ctx: Context, decision: Decision): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const [cleared] = await tx
      .update(activities)
      .set({ title: '' })
      .where(eq(activities.id, decision.id))
      .returning({ id: activities.id });
    if (!cleared) throw notFound('activity');
    await log(tx, ctx, 'activity_title_cleared', decision);
  });
}
