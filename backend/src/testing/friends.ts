import { saveActivity } from '@charity/rules/contract/activities';
import { acceptFriend, requestFriend } from '@charity/rules/contract/friends';
import { uploadOf } from '@charity/rules/testing/uploads';
import type { TestMember } from './server';

export async function befriend(asker: TestMember, accepter: TestMember): Promise<void> {
  await asker.call(requestFriend, { params: { id: accepter.id } });
  await accepter.call(acceptFriend, { params: { id: asker.id } });
}

/** The input of a call on one runner or activity. */
export const to = ({ id }: { id: string }) => ({ params: { id } });

export async function runYesterday(
  member: TestMember,
  changes: Partial<Parameters<typeof uploadOf>[0]> = {},
) {
  const body = uploadOf({ startedAt: '2027-01-14T08:00:00Z', ...changes });
  return (await member.call(saveActivity, { body })).activity;
}
