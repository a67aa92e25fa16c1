import type { PublishedPage } from '@charity/rules/contract/transparency';
import { balancesOf } from '@charity/rules/fund/balances';
import { verdictOn } from '@charity/rules/fund/checkSums';
import { sumAmounts } from '@charity/rules/fund/money';
import { perHouse } from '@charity/rules/houses';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { Notice } from '../common/Notice';
import { Column } from '../common/Stack';
import { AmountLine, HeroAmount } from './Amounts';
import type { Deadline } from './Deadline';
import { HouseBar } from './HouseStack';
import { MonthBadges } from './MonthBadges';
import { useMoney } from './useMoney';

const TONES = { sound: 'good', wrong_sums: 'bad', wrong_hash: 'bad', unknown_format: 'muted' } as const;

export function MonthSummary({
  page: { latest, revisions },
  deadline,
}: {
  page: PublishedPage;
  deadline: Deadline;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const money = useMoney(latest.currency);
  const { houses, total } = balancesOf(latest);
  const direct = sumAmounts(Object.values(latest.solidaireDirect), latest.currency);
  const verdict = verdictOn(latest);
  const published = format.date((revisions.at(-1) ?? latest).publishedAt);
  return (
    <>
      <Card>
        <HeroAmount label={t('transparency.totalDonated')} amount={money(latest.totalDonated)} />
        <HouseBar amounts={perHouse((houseId) => houses[houseId].paid)} />
        <MonthBadges entry={latest} deadline={deadline} />
        <AppText variant="small" tone="faint">
          {latest.revision === 1
            ? t('transparency.publishedOn', { published })
            : t('transparency.revisedOn', { published, revised: format.date(latest.publishedAt) })}
        </AppText>
        <Divider />
        <Column gap="xs">
          <AmountLine label={t('transparency.fields.poolAmount')} amount={money(latest.poolAmount)} />
          <AmountLine label={t('transparency.fields.solidaireDirect')} amount={money(direct)} />
          <AmountLine isTotal label={t('transparency.owed')} amount={money(total.owed)} />
        </Column>
      </Card>
      <Notice
        tone={TONES[verdict]}
        title={t(`transparency.verdicts.${verdict}.title`)}
        message={t(`transparency.verdicts.${verdict}.message`)}
      />
    </>
  );
}
