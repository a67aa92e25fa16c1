import { saveActivity } from '@charity/rules/contract/activities';
import * as fund from '@charity/rules/contract/fund';
import { uploadOf } from '@charity/rules/testing/uploads';
import { samplePdf } from '../../backend/src/services/proofs/testing/proofSamples';
import { saveSettings, TEST_SETTINGS, treasurerOf, uploadFile } from '../../backend/src/testing/treasurer';

export const PARTNERS = {
  ...TEST_SETTINGS.partners,
  water: {
    name: 'Sample water charity',
    website: 'example.org',
    registrationNumber: 'W751234567',
    description: { en: 'Drills and repairs village wells.', fr: 'Creuse et répare des puits de village.' },
  },
};

/** A pool of €1,252.94, split 835.29 to Water and 417.65 to the Orphans, of which `orphanPaid` is paid. */
export async function publishDecember(server, orphanPaid = '417.65') {
  const operator = await server.signUpOperator();
  const runner = await server.signUp();
  const other = await server.signUp({ houseId: 'orphan' });
  await runner.call(saveActivity, {
    body: uploadOf({ startedAt: '2026-12-10T08:00:00Z', distanceM: 10_000 }),
  });
  await other.call(saveActivity, { body: uploadOf({ startedAt: '2026-12-11T08:00:00Z', distanceM: 5000 }) });
  await saveSettings(operator, { partners: PARTNERS });
  const treasurer = treasurerOf(operator, '2026-12');
  await treasurer.close();
  const { sha256 } = await uploadFile(operator, await samplePdf(2));
  await treasurer.pay('water', '835.29', {
    purpose: 'Two hand pumps',
    note: 'Received as 547,913 XOF.',
    proofs: [{ sha256, fileName: 'advice.pdf' }],
  });
  await treasurer.pay('orphan', orphanPaid);
  await treasurer.step(fund.saveNotes, { differenceReasons: { orphan: 'The bank capped the transfer.' } });
  await treasurer.step(fund.publishMonth);
  return { operator, runner, treasurer, sha256 };
}

export const viewerOf = (page) => page.frameLocator('iframe[title="Proof of payment"]');
