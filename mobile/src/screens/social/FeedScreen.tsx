import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { LastUpdated } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { FriendActivityCard } from '../../components/social/FriendActivityCard';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { FEED_KEY, useCheer, useFeed } from '../../queries/feed';
import { FRIENDS_KEY, useFriends } from '../../queries/friends';
import { SPACE } from '../../theme/tokens';

export function FeedScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = useFeed();
  const cheer = useCheer();
  const online = useOnline();
  const runners = useFriends().data?.runners ?? [];
  // Keeps "5 minutes ago" true while the tab stays open.
  const nowMs = useNow(60_000);
  useRefreshOnFocus(FEED_KEY, FRIENDS_KEY);

  const openFriends = () => navigation.navigate('Friends');
  const requestCount = runners.filter(({ relation }) => relation === 'received').length;
  const hasFriends = runners.some(({ relation }) => relation === 'friend');
  const showsCache = feed.data !== undefined && (feed.isError || !online);
  const header = (
    <Column gap="sm" style={{ marginBottom: SPACE.sm }}>
      {showsCache && <LastUpdated atMs={feed.dataUpdatedAt} />}
      {requestCount > 0 && (
        <Card
          icon="person-add"
          title={t('social.requestCount', { count: requestCount })}
          onPress={openFriends}
        />
      )}
    </Column>
  );
  return (
    <Screen
      tab
      bare
      title={t('common.tabs.Feed')}
      right={<IconButton icon="person-add-outline" label={t('social.friends')} onPress={openFriends} />}
    >
      <PagedList
        query={feed}
        data={feed.data?.pages.flatMap(({ items }) => items)}
        extraData={nowMs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FriendActivityCard item={item} onCheer={() => cheer(item)} />}
        ListHeaderComponent={showsCache || requestCount > 0 ? header : null}
        empty={
          <EmptyState
            icon="people-outline"
            title={t(hasFriends ? 'social.quietFeed' : 'social.emptyFeed')}
            message={t('social.privacy')}
          >
            <Button label={t('social.findFriends')} onPress={openFriends} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
