import type { LegalPage, OperatorDetails, OperatorEntry } from '@charity/rules/contract/operatorDetails';
import type { Language } from '@charity/rules/format';
import { desc, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { Context, Operator } from '../../core/context';
import { requireVersion } from '../../core/refusals';
import { PRIVACY } from '../../data/legal/privacy';
import { TERMS } from '../../data/legal/terms';
import { operatorDetails } from '../../db/schema/operatorDetails';
import type { Db } from '../../db/types';
import { recordAudit } from '../operators/audit';

const STARTING_TEXTS = { privacy: PRIVACY, terms: TERMS };

const eachText = <T>(valueOf: (page: LegalPage, language: Language) => T) => ({
  privacy: { en: valueOf('privacy', 'en'), fr: valueOf('privacy', 'fr') },
  terms: { en: valueOf('terms', 'en'), fr: valueOf('terms', 'fr') },
});

function withStartingTexts(saved?: OperatorEntry & { version: number }): OperatorDetails {
  const texts = eachText((page, language) => saved?.texts[page][language] || STARTING_TEXTS[page][language]);
  return {
    version: saved?.version ?? 0,
    name: saved?.name ?? '',
    contact: saved?.contact ?? '',
    texts,
    isStartingText: eachText((page, language) => texts[page][language] === STARTING_TEXTS[page][language]),
  };
}

export async function readOperatorDetails(db: Db): Promise<OperatorDetails> {
  const [saved] = await db.select().from(operatorDetails).orderBy(desc(operatorDetails.version)).limit(1);
  return withStartingTexts(saved);
}

export function changeOperatorDetails(
  { db, clock }: Context,
  operator: Operator,
  entry: OperatorEntry & { version: number },
): Promise<OperatorDetails> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${operatorDetails} in exclusive mode`);
    const before = await readOperatorDetails(tx);
    const after = withStartingTexts({ ...entry, version: before.version });
    if (isDeepStrictEqual(after, before)) return before;
    requireVersion(before.version, entry.version);

    const [{ name, contact }, version, at] = [entry, before.version + 1, clock.now()];
    const texts = eachText((page, language) =>
      after.isStartingText[page][language] ? '' : entry.texts[page][language],
    );
    await tx.insert(operatorDetails).values({ version, savedAt: at, name, contact, texts });
    await recordAudit(tx, {
      operator,
      at,
      action: 'operator_details_changed',
      subject: 'operator',
      details: { name, contact },
    });
    return { ...after, version };
  });
}
