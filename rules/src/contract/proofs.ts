import { z } from 'zod';
import { sha256Hex, statedProof } from '../fund/statement';
import { endpoint } from './endpoint';
import { publicText } from './publicText';
import { proofQuery, takeDown } from './transparency';

export const uploadProof = endpoint({
  method: 'POST',
  path: '/admin/api/proofs',
  access: 'operator',
  summary:
    'Upload one proof as the multipart field "file", with the pages to keep and the boxes to black out as JSON in "redaction"; it is redrawn, and stays private until a month that cites it is published',
  response: statedProof,
});

export const getDraftProof = endpoint({
  method: 'GET',
  path: '/admin/api/proofs/:sha256',
  access: 'operator',
  summary: 'A proof file, published or not',
  params: z.object({ sha256: sha256Hex }),
  query: proofQuery,
  response: z.unknown(),
});

export const takeDownProof = endpoint({
  method: 'POST',
  path: '/admin/api/proofs/:sha256/take-down',
  access: 'operator',
  summary: 'Erase a published proof for good, leaving its hash and a public note',
  params: z.object({ sha256: sha256Hex }),
  body: z.object({ note: publicText(1, 500) }),
  response: takeDown,
});
