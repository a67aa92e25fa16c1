import { usernameSearch } from '@charity/rules/contract/friends';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { TextField } from '../../components/common/TextField';
import { useDebounced } from '../../hooks/useDebounced';
import { useFriends, useRunnerSearch } from '../../queries/friends';
import { useMe } from '../../queries/me';
import { GUTTER } from '../../theme/tokens';
import { FriendRow, type ListedRunner } from './FriendRow';
import { RunnerDialog } from './RunnerDialog';

const GROUPS = ['received', 'friend', 'sent', 'blocked'] as const;

type Line = ListedRunner & { heading?: (typeof GROUPS)[number] };

const grouped = (runners: ListedRunner[]): Line[] =>
  GROUPS.flatMap((group) =>
    runners
      .filter(({ relation }) => relation === group)
      .map((runner, index) => (index === 0 ? { ...runner, heading: group } : runner)),
  );

export function FriendsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const [typed, setTyped] = useState('');
  const username = useDebounced(usernameSearch.safeParse(typed).data ?? '', 250);
  const friends = useFriends();
  const search = useRunnerSearch(username);
  const [chosen, setChosen] = useState<ListedRunner>();
  const { runners = [], blocked = [] } = friends.data ?? {};
  const lines: Line[] | undefined = username
    ? search.data?.runners
    : grouped([...runners, ...blocked.map((user) => ({ user, relation: 'blocked' as const }))]);

  return (
    <Screen bare title={t('social.friends')}>
      <View style={{ paddingHorizontal: GUTTER }}>
        <TextField
          label={t('social.search')}
          hint={me.isPrivate ? t('social.ownIsPrivate') : t('social.ownUsername', { username: me.username })}
          value={typed}
          onChangeText={setTyped}
          maxLength={30}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
      </View>
      <PagedList
        query={username ? search : friends}
        data={lines}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item: { heading, ...runner } }) => {
          const row = <FriendRow {...runner} onChoose={() => setChosen(runner)} />;
          return heading ? <Section title={t(`social.groups.${heading}`)}>{row}</Section> : row;
        }}
        empty={
          username ? (
            <EmptyState icon="search-outline" title={t('social.noMatch')} message={t('social.noMatchHint')} />
          ) : (
            <EmptyState icon="people-outline" title={t('social.noFriends')} message={t('social.privacy')} />
          )
        }
      />
      {chosen && (
        <RunnerDialog
          user={chosen.user}
          isBlocked={chosen.relation === 'blocked'}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
}
