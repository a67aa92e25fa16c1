import type { PublishedPage } from '@charity/rules/contract/transparency';
import { HOUSE_IDS } from '@charity/rules/houses';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/common/Section';
import { Column } from '../../components/common/Stack';
import { Fingerprint } from '../../components/transparency/Fingerprint';
import { HouseAccount } from '../../components/transparency/HouseAccount';
import { MonthSummary } from '../../components/transparency/MonthSummary';
import { PoolCard } from '../../components/transparency/PoolCard';
import { RevisionCard, TakeDownCard } from '../../components/transparency/RevisionCard';
import { SplitCard } from '../../components/transparency/SplitCard';
import { AccountIdContext } from '../../hooks/useAccountId';
import { useDeadline } from '../../hooks/useDeadline';
import { CheckItYourself, openLink } from './CheckItYourself';
import { OwnPoints } from './OwnPoints';

interface Props {
  page: PublishedPage;
  isDraft: boolean;
  onOpenProof: (sha256: string) => void;
}

export function PublishedMonthView({ page, isDraft, onOpenProof }: Props) {
  const { t } = useTranslation();
  const isSignedIn = use(AccountIdContext) !== null;
  const { latest, month } = page;
  const deadline = useDeadline()(month, (page.revisions.at(-1) ?? latest).publishedAt);
  const corrections = page.revisions.filter(({ kind }) => kind !== 'original');
  return (
    <>
      <MonthSummary page={page} deadline={deadline} />
      <Section title={t('transparency.workedOut')}>
        <Column gap="md">
          <PoolCard figures={latest} />
          <SplitCard figures={latest} />
          {isSignedIn && !isDraft && <OwnPoints month={month} />}
        </Column>
      </Section>
      <Section title={t('transparency.owedAndPaid')}>
        <Column gap="md">
          {HOUSE_IDS.map((houseId) => (
            <HouseAccount
              key={houseId}
              entry={latest}
              houseId={houseId}
              onOpenProof={onOpenProof}
              onOpenWebsite={openLink}
            />
          ))}
        </Column>
      </Section>
      {corrections.length + page.takenDown.length > 0 && (
        <Section title={t('transparency.corrections')}>
          <Column gap="md">
            {corrections.map((revision) => (
              <RevisionCard key={revision.revision} revision={revision} currency={latest.currency} />
            ))}
            {page.takenDown.map((proof) => (
              <TakeDownCard key={proof.sha256} proof={proof} />
            ))}
          </Column>
        </Section>
      )}
      <CheckItYourself month={month} disabled={isDraft}>
        <Fingerprint
          label={t('transparency.check.statement', { number: latest.sequence })}
          hash={latest.hash}
        />
        {latest.previousHash && (
          <Fingerprint label={t('transparency.check.previous')} hash={latest.previousHash} />
        )}
      </CheckItYourself>
    </>
  );
}
