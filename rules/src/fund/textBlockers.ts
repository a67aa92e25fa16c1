import { HOUSE_IDS, HOUSE_NAMES, type HouseId } from '../houses';
import { showsNothing } from '../invisibles';
import { holdsAccountNumber } from './accountNumbers';
import { blocked, type Blocker } from './draft';
import type { Figures } from './statement';

function textsOf({ partners, payments, differenceReasons }: Figures, houseId: HouseId): string[] {
  const paid = payments.filter((payment) => payment.houseId === houseId);
  const texts = [partners[houseId].name, ...paid.flatMap(({ partner, reference }) => [partner, reference])];
  return texts.concat(differenceReasons[houseId] ?? []);
}

const flawOf = (text: string) =>
  showsNothing(text)
    ? 'A text shows nothing'
    : holdsAccountNumber(text) && `“${text}” holds an account or card number`;

/** Such text is refused as it is typed, but a draft from release 1.0 may hold some. What is public already can stay. */
export function textBlockers(reason: string, stated: Figures, published: Figures | null): Blocker[] {
  const found = HOUSE_IDS.flatMap((houseId) => {
    const known = published ? textsOf(published, houseId) : [];
    const flaws = textsOf(stated, houseId).flatMap((text) => (!known.includes(text) && flawOf(text)) || []);
    return [...new Set(flaws)].map((flaw) =>
      blocked(
        'text_refused',
        `${flaw}. Correct the ${HOUSE_NAMES[houseId]}'s partner, payment or reason.`,
        houseId,
      ),
    );
  });
  const flaw = reason && flawOf(reason);
  return flaw
    ? [...found, blocked('reason_missing', `${flaw}. Give another reason for this correction.`)]
    : found;
}
