import type { Endpoint, InputArgs, ReplyOf } from '@charity/rules/contract/endpoint';
import { readReply } from '@charity/rules/contract/errors';
import * as calls from '@charity/rules/contract/fund';
import { uploadProof } from '@charity/rules/contract/proofs';
import { balancesOf } from '@charity/rules/fund/balances';
import { isZero } from '@charity/rules/fund/money';
import type { StatedProof } from '@charity/rules/fund/statement';
import { HOUSE_IDS, perHouse, type HouseId } from '@charity/rules/houses';
import { addMonths } from '@charity/rules/months';
import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { TestMember } from './server';

export const TEST_SETTINGS = {
  currency: 'EUR',
  baseSharePct: '12,37 %',
  solidaireExtraPct: '7.19',
  directAmount: '€2',
  partners: perHouse((houseId) => ({ name: `Sample ${houseId} charity`, website: '' })),
} as const;

export const TEST_REVENUE = { revenueAmount: '8 765,43', solidaireRevenueAmount: '2,345.67' };

type Operator = Pick<TestMember, 'call' | 'inject'>;

/** Proofs are known by their content, so each must differ. Images are much quicker to check than PDFs. */
const uniqueImage = () =>
  sharp(randomBytes(48), { raw: { width: 4, height: 4, channels: 3 } })
    .png()
    .toBuffer();

export async function uploadFile(operator: Operator, bytes: Buffer, name = 'receipt.pdf') {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(bytes)]), name);
  const response = await operator.inject({ method: 'POST', url: uploadProof.path, payload: form });
  return readReply(response.statusCode, response.body) as StatedProof;
}

export async function saveSettings(operator: Operator, changes: object = {}) {
  const { version } = await operator.call(calls.getFundSettings);
  return operator.call(calls.saveFundSettings, { body: { ...TEST_SETTINGS, version, ...changes } });
}

/** An operator at work on one month, always from its latest version. */
export function treasurerOf(operator: Operator, month: string) {
  const read = () => operator.call(calls.getFundMonth, { params: { month } });

  async function step<E extends Endpoint>(target: E, body: object = {}, id?: string): Promise<ReplyOf<E>> {
    const input = { params: { month, id }, body: { version: (await read()).version, ...body } };
    return operator.call(target, ...([input] as unknown as InputArgs<E>));
  }

  async function pay(houseId: HouseId, amount: string, changes: object = {}, id: string = randomUUID()) {
    const payment = {
      partner: `Sample ${houseId} charity`,
      amount,
      paidOn: `${addMonths(month, 1)}-01`,
      reference: id,
    };
    const { sha256 } = await uploadFile(operator, await uniqueImage(), 'receipt.png');
    const proofs = [{ sha256, fileName: 'private-name.png' }];
    return step(calls.savePayment, { ...payment, houseId, proofs, ...changes }, id);
  }

  async function payInFull(houseIds: readonly HouseId[] = HOUSE_IDS) {
    const { figures } = await read();
    for (const houseId of houseIds) {
      const due = figures ? balancesOf(figures).houses[houseId].shortfall : '0';
      if (!isZero(due)) await pay(houseId, due);
    }
    return read();
  }

  async function close() {
    await step(calls.saveRevenue, TEST_REVENUE);
    return step(calls.closeMonth);
  }

  async function publishInFull() {
    await close();
    await payInFull();
    return step(calls.publishMonth);
  }

  return { month, read, step, pay, payInFull, close, publishInFull };
}
