import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { CheerersLine } from '../../components/social/CheerersLine';
import { useFormat } from '../../i18n/useFormat';
import { useMarkCheersSeen, useNews } from '../../queries/feedNews';
import { SPACE } from '../../theme/tokens';

/** More would push the feed off the screen. Each activity's own page has all of its cheers. */
const CHEERED_SHOWN = 3;
const COMPACT = { marginBottom: SPACE.sm, padding: SPACE.lg, gap: SPACE.xs };

/** Waiting requests, and the latest cheers on one's own activities. */
export function FeedNews() {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const news = useNews();
  const { mutate: markSeen } = useMarkCheersSeen();
  const unseenUpTo = useIsFocused() && news?.newCheerCount ? news.lastCheerAt : null;

  // If this fails the badge stays, and the next news tries again.
  useEffect(() => {
    if (unseenUpTo) markSeen(unseenUpTo);
  }, [unseenUpTo, news?.dataUpdatedAt, markSeen]);

  if (!news) return null;
  return (
    <>
      {news.requestCount > 0 && (
        <Card
          icon="person-add"
          title={t('social.requestCount', { count: news.requestCount })}
          style={COMPACT}
          onPress={() => navigate('Friends')}
        />
      )}
      {news.cheered.slice(0, CHEERED_SHOWN).map(({ id, distanceM, users }) => (
        <Card
          key={id}
          icon="thumbs-up"
          title={t('social.cheersFor', { count: users.length, distance: format.distance(distanceM) })}
          style={COMPACT}
          onPress={() => navigate('Activity', { id })}
        >
          <CheerersLine users={users} numberOfLines={2} />
        </Card>
      ))}
    </>
  );
}
