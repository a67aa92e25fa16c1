import type { PublishedMonth } from '@charity/rules/contract/transparency';
import { monthToAnnounce } from '@charity/rules/transparency/highlights';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button, IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Stack';
import { StatRow } from '../../components/common/StatRow';
import { showError } from '../../components/common/toast';
import { BreachNotice } from '../../components/transparency/BreachNotice';
import { HouseOutcome } from '../../components/transparency/HouseOutcome';
import { useOwnMonth } from '../../hooks/useOwnMonth';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useFormat } from '../../i18n/useFormat';
import { TRANSPARENCY_KEY, useAnnounced, useTransparency, useWitness } from '../../queries/transparency';
import { SPACE } from '../../theme/tokens';

interface NewsProps {
  entry: PublishedMonth;
  onRead: () => void;
  onDismiss: () => void;
}

function MonthNews({ entry, onRead, onDismiss }: NewsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const { month } = entry;
  const { isPending, totals, houseIds } = useOwnMonth(month);
  if (isPending) return null;

  function open(screen: 'DonationMonth' | 'DonationStory') {
    onRead();
    navigate(screen, { month });
  }
  function openProof(sha256: string) {
    onRead();
    navigate('Proof', { month, sha256 });
  }

  return (
    <Card testID="published-month">
      <Row>
        <Column fill accessible role="heading">
          <AppText variant="section" tone="accent">
            {t('transparency.news.title')}
          </AppText>
          <AppText variant="title">{format.monthTitle(month)}</AppText>
        </Column>
        <IconButton
          icon="close"
          tone="muted"
          label={t('transparency.news.dismiss')}
          style={styles.close}
          onPress={onDismiss}
        />
      </Row>
      {totals && (
        <StatRow
          stats={[
            { label: t('transparency.news.distance'), value: format.distance(totals.distanceM) },
            { label: t('transparency.news.points'), value: format.integer(totals.points) },
          ]}
        />
      )}
      {houseIds.map((houseId) => (
        <HouseOutcome key={houseId} entry={entry} houseId={houseId} onOpenProof={openProof} />
      ))}
      <Row wrap justify="space-around" style={styles.links}>
        <Button
          look="text"
          size="small"
          icon="pie-chart-outline"
          label={t('transparency.news.open')}
          onPress={() => open('DonationMonth')}
        />
        <Button
          look="text"
          size="small"
          icon="share-social-outline"
          label={t('transparency.news.story')}
          onPress={() => open('DonationStory')}
        />
      </Row>
    </Card>
  );
}

/** On Home: a month that has just been published, and any change to the published history. Each is told once. */
export function PublishedMonthCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const months = useTransparency().data?.months ?? [];
  const breaches = useWitness()?.breaches ?? [];
  const { announced, markRead, dismiss } = useAnnounced();
  useRefreshOnFocus(TRANSPARENCY_KEY);
  if (!announced) return null;

  const breach = breaches[announced.breachCount];
  const entry = monthToAnnounce(months, announced.months);
  // The older months come with it, or a new phone would be told of each in turn.
  const told = { months: months.map(({ month }) => month) };
  function showEvidence() {
    dismiss({ breachCount: breaches.length }).catch(showError);
    navigate('Transparency');
  }

  return (
    <>
      {breach && (
        <BreachNotice breach={breach}>
          <Button
            look="outline"
            size="small"
            label={t('transparency.witness.evidence')}
            onPress={showEvidence}
          />
        </BreachNotice>
      )}
      {entry && (
        <MonthNews
          entry={entry}
          onRead={() => void markRead(told).catch(showError)}
          onDismiss={() => void dismiss(told).catch(showError)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  close: { marginRight: -SPACE.md, alignSelf: 'flex-start' },
  links: { marginHorizontal: -SPACE.lg, marginTop: -SPACE.xs, marginBottom: -SPACE.md },
});
