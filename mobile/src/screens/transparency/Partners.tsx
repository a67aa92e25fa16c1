import type { Overview } from '@charity/rules/contract/transparency';
import { HOUSE_IDS } from '@charity/rules/houses';
import { partnerOf } from '@charity/rules/transparency/highlights';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { PartnerCard } from '../../components/transparency/PartnerCard';
import { openLink } from './CheckItYourself';

export function Partners({
  overview,
  onOpenMonth,
}: {
  overview: Overview;
  onOpenMonth: (month: string) => void;
}) {
  const { t } = useTranslation();
  const cards = HOUSE_IDS.flatMap((houseId) => {
    const partner = partnerOf(overview, houseId);
    if (!partner) return [];
    return (
      <PartnerCard
        key={houseId}
        houseId={houseId}
        partner={partner}
        onOpenMonth={onOpenMonth}
        onOpenWebsite={openLink}
      />
    );
  });
  if (cards.length > 0) return cards;
  return (
    <EmptyState
      icon="people-outline"
      tone="muted"
      title={t('transparency.partners.empty')}
      message={t('transparency.partners.emptyHint')}
    />
  );
}
