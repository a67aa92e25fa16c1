import { acceptFriend, requestFriend } from '@charity/rules/contract/friends';
import type { TestMember } from './server';

export async function befriend(asker: TestMember, accepter: TestMember): Promise<void> {
  await asker.call(requestFriend, { params: { id: accepter.id } });
  await accepter.call(acceptFriend, { params: { id: asker.id } });
}
