import type { FeedItem } from '@charity/rules/contract/feed';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { LastUpdated } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { FriendActivityCard } from '../../components/social/FriendActivityCard';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { FEED_KEY, useFeed } from '../../queries/feed';
import { NEWS_KEY } from '../../queries/feedNews';
import { FRIENDS_KEY, useFriends } from '../../queries/friends';
import { loadedAtMs } from '../../queries/pageAge';
import { SPACE } from '../../theme/tokens';
import { FeedNews } from './FeedNews';
import { RunnerDialog } from './RunnerDialog';

export function FeedScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useQueryClient();
  const { query: feed, items, cheer } = useFeed();
  const [chosen, setChosen] = useState<FeedItem>();
  const online = useOnline();
  const runners = useFriends().data?.runners ?? [];
  // Keeps "5 minutes ago" true while the tab stays open.
  const nowMs = useNow(60_000);
  useRefreshOnFocus(FEED_KEY, FRIENDS_KEY, NEWS_KEY);

  const openFriends = () => navigation.navigate('Friends');
  const refetch = () => Promise.all([feed.refetch(), client.invalidateQueries({ queryKey: NEWS_KEY })]);
  const hasFriends = runners.some(({ relation }) => relation === 'friend');
  const showsCache = feed.data !== undefined && (feed.isError || !online);
  const header = (
    <>
      {showsCache && (
        <Column style={{ marginBottom: SPACE.sm }}>
          <LastUpdated atMs={loadedAtMs(feed)} />
        </Column>
      )}
      <FeedNews />
    </>
  );
  return (
    <Screen
      tab
      bare
      title={t('common.tabs.Feed')}
      right={<IconButton icon="person-add-outline" label={t('social.friends')} onPress={openFriends} />}
    >
      <PagedList
        query={{ ...feed, refetch }}
        data={items}
        extraData={nowMs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <FriendActivityCard item={item} onCheer={() => cheer(item)} onOptions={() => setChosen(item)} />
        )}
        ListHeaderComponent={header}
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
      {chosen && (
        <RunnerDialog user={chosen.user} activityId={chosen.id} onClose={() => setChosen(undefined)} />
      )}
    </Screen>
  );
}
