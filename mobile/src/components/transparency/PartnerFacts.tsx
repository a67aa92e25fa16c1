import { formatMoney } from '@charity/rules/fund/money';
import { descriptionIn } from '@charity/rules/fund/partnerProfile';
import type { PresentedPartner } from '@charity/rules/transparency/highlights';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';

export function PartnerAbout({ profile }: Pick<PresentedPartner, 'profile'>) {
  const { t } = useTranslation();
  const description = descriptionIn(profile, useFormat().language);
  return (
    <>
      {description !== '' && (
        <AppText variant="small" tone="muted">
          {description}
        </AppText>
      )}
      {profile.registrationNumber !== undefined && (
        <AppText variant="small" tone="muted" selectable>
          {t('transparency.partners.registration', { number: profile.registrationNumber })}
        </AppText>
      )}
    </>
  );
}

export function LastDonation({ profile, lastDonation }: PresentedPartner) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!lastDonation) return null;
  const { amount, currency, paidOn, partner, purpose } = lastDonation;
  const details = [partner !== profile.name && t('transparency.paidTo', { partner }), purpose].filter(
    Boolean,
  );
  return (
    <Column>
      <AppText variant="label">
        {t('transparency.partners.lastDonation', {
          amount: formatMoney(amount, currency, format.language),
          date: format.date(paidOn),
        })}
      </AppText>
      {details.length > 0 && (
        <AppText variant="small" tone="muted">
          {details.join(' · ')}
        </AppText>
      )}
    </Column>
  );
}
