import type { PublishedPage } from '@charity/rules/contract/transparency';
import { balancesOf } from '@charity/rules/fund/balances';
import { verdictOn } from '@charity/rules/fund/checkSums';
import { perHouse } from '@charity/rules/houses';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { HeroAmount } from './Amounts';
import { HouseBar } from './HouseStack';
import { MonthBadges } from './MonthBadges';
import { useMoney } from './useMoney';

const TONES = { sound: 'good', wrong_sums: 'bad', wrong_hash: 'bad', unknown_format: 'muted' } as const;

export function MonthSummary({ page: { latest, revisions } }: { page: PublishedPage }) {
  const { t } = useTranslation();
  const format = useFormat();
  const money = useMoney(latest.currency);
  const { houses } = balancesOf(latest);
  const verdict = verdictOn(latest);
  const published = format.date((revisions.at(-1) ?? latest).publishedAt);
  return (
    <>
      <Card>
        <HeroAmount label={t('transparency.totalDonated')} amount={money(latest.totalDonated)} />
        <HouseBar amounts={perHouse((houseId) => houses[houseId].paid)} />
        <MonthBadges entry={latest} />
        <AppText variant="small" tone="faint">
          {latest.revision === 1
            ? t('transparency.publishedOn', { published })
            : t('transparency.revisedOn', { published, revised: format.date(latest.publishedAt) })}
        </AppText>
      </Card>
      <Notice
        tone={TONES[verdict]}
        title={t(`transparency.verdicts.${verdict}.title`)}
        message={t(`transparency.verdicts.${verdict}.message`)}
      />
    </>
  );
}
