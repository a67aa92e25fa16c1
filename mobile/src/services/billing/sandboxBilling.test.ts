import { getMe } from '@charity/rules/contract/me';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cutNetwork, signIn } from '../../testing/backend';
import { accountKey } from '../storage';
import storedV1 from './fixtures/entitlement-v1.json';
import { createSandboxBilling } from './sandboxBilling';

async function billingOfNewMember(confirmed = true) {
  const member = await signIn();
  const billing = createSandboxBilling(member.id, async () => confirmed);
  const heard = jest.fn();
  billing.onEntitlementChange(heard);
  return { member, billing, heard };
}

afterEach(() => jest.restoreAllMocks());

test('a purchase reaches the account and its listeners, and no other account on the device', async () => {
  const { member, billing, heard } = await billingOfNewMember();
  expect(await billing.purchase('solidaire')).toBe('purchased');
  expect(heard.mock.calls).toMatchObject([[{ plan: 'solidaire', source: 'sandbox' }]]);
  expect(await member.call(getMe)).toMatchObject({ plan: 'solidaire' });

  const next = await billingOfNewMember();
  expect(await next.billing.restore()).toMatchObject({ plan: 'free' });
});

test('a device that holds nothing restores the plan of the account', async () => {
  const { billing } = await billingOfNewMember();
  await billing.purchase('essentiel');
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  expect(await billing.restore()).toMatchObject({ plan: 'essentiel' });
});

test('a cancelled or failed purchase leaves nothing to restore', async () => {
  const cancelling = await billingOfNewMember(false);
  expect(await cancelling.billing.purchase('solidaire')).toBe('cancelled');
  expect(await cancelling.billing.restore()).toMatchObject({ plan: 'free' });

  const { billing, heard } = await billingOfNewMember();
  const reconnect = cutNetwork();
  await expect(billing.purchase('solidaire')).rejects.toMatchObject({ status: 0 });
  reconnect();
  expect(heard).not.toHaveBeenCalled();
  expect(await billing.restore()).toMatchObject({ plan: 'free' });
});

test('an entitlement stored by release 1 is still reported', async () => {
  const { member, billing } = await billingOfNewMember();
  await AsyncStorage.setItem(accountKey(member.id, 'entitlement/v1'), JSON.stringify(storedV1));
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(storedV1.expiresAt) - 1);
  const sent = jest.spyOn(globalThis, 'fetch');
  await billing.restore();
  expect(JSON.parse(sent.mock.calls[0][1].body)).toEqual(storedV1);
});
