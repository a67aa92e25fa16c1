import { requestFor } from '@charity/rules/contract/endpoint';
import { getDraftProof } from '@charity/rules/contract/proofs';
import { getProof } from '@charity/rules/contract/transparency';
import { expect, test } from 'vitest';
import { sourceOf } from './proofSource';

const sha256 = 'ab'.repeat(32);
const published = requestFor(getProof, { params: { sha256 } }).url;

test("the contract's two proof addresses are known", () => {
  expect(sourceOf(published)).toBe('published');
  expect(sourceOf(requestFor(getDraftProof, { params: { sha256 } }).url)).toBe('draft');
});

test.each([
  '',
  '/me',
  `https://example.org${published}`,
  `//example.org${published}`,
  `${published}/../../../me`,
  `${published}\n`,
  'data:application/pdf,x',
])('%j is not a proof', (file) => expect(sourceOf(file)).toBeNull());
