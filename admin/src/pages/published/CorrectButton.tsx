import {
  getFundSettings,
  startRevision,
  type FundMonth,
  type FundSettings,
} from '@charity/rules/contract/fund';
import { rates as ratesSchema, type Terms } from '@charity/rules/fund/draft';
import { HOUSE_IDS, HOUSE_NAMES, type HouseId } from '@charity/rules/houses';
import { useState } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Checkbox } from '../../components/form/Checkbox';
import { Loaded } from '../../components/Loaded';
import { useReply } from '../../queries/client';
import { changeMonth } from '../../queries/fundMonth';
import { changedLines, describePartner, rateLines } from '../month/termLines';

interface Choice {
  key: 'rates' | HouseId;
  label: string;
  hint: string;
}

/** Only what Settings now has otherwise than the month. */
function choicesOf(terms: Terms, settings: FundSettings): Choice[] {
  const { currency } = terms;
  const rates = (settings.currency === currency && ratesSchema.safeParse(settings).data) || terms;
  const hint = changedLines(rateLines(terms, currency), rateLines(rates, currency))
    .map(({ label, before, after }) => `${label}: ${before} → ${after}.`)
    .join(' ');
  const partners = HOUSE_IDS.flatMap((key) => {
    const [before, after] = [terms.partners[key], settings.partners[key] ?? terms.partners[key]].map(
      describePartner,
    );
    return before === after
      ? []
      : { key, label: `Use today’s partner for the ${HOUSE_NAMES[key]}`, hint: `${before} → ${after}` };
  });
  return hint ? [{ key: 'rates', label: 'Use today’s rates', hint }, ...partners] : partners;
}

function Choices({
  terms,
  chosen,
  onChange,
}: {
  terms: Terms;
  chosen: Choice['key'][];
  onChange: (chosen: Choice['key'][]) => void;
}) {
  return (
    <Loaded query={useReply(getFundSettings)}>
      {(settings) =>
        choicesOf(terms, settings).map(({ key, ...choice }) => (
          <Checkbox
            key={key}
            {...choice}
            checked={chosen.includes(key)}
            onChange={(checked) =>
              onChange(checked ? [...chosen, key] : chosen.filter((other) => other !== key))
            }
          />
        ))
      }
    </Loaded>
  );
}

export function CorrectButton({ fundMonth }: { fundMonth: FundMonth }) {
  const [chosen, setChosen] = useState<Choice['key'][]>([]);
  const start = () =>
    changeMonth(fundMonth, startRevision, {
      kind: 'correction',
      useCurrentRates: chosen.includes('rates'),
      useCurrentPartners: chosen.filter((key) => key !== 'rates'),
    });
  return (
    <ConfirmButton
      label="Correct this month"
      confirmLabel="Start"
      question="Draft a correction?"
      action={start}
    >
      <p>
        You can change revenue, payments and proofs. Points stay frozen. Nothing is public until you publish.
      </p>
      <p>
        If the month was closed with a wrong rate or partner, put it right in Settings, then choose it here.
      </p>
      {fundMonth.terms && <Choices terms={fundMonth.terms} chosen={chosen} onChange={setChosen} />}
    </ConfirmButton>
  );
}
