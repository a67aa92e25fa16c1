import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { useFormat } from '../../i18n/useFormat';
import { useMyPoints } from '../../queries/points';

/** Points only: no part of a donation belongs to one runner. */
export function OwnPoints({ month }: { month: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const totals = useMyPoints(month).data?.pages[0];
  if (!totals) return null;
  return (
    <SettingsGroup>
      <SettingsRow
        icon="footsteps-outline"
        label={t('transparency.ownPoints', { points: format.integer(totals.points) })}
        hint={t('transparency.ownPointsHint', { distance: format.distance(totals.distanceM) })}
      />
      <SettingsRow
        icon="share-social-outline"
        label={t('transparency.news.story')}
        onPress={() => navigate('DonationStory', { month })}
      />
    </SettingsGroup>
  );
}
