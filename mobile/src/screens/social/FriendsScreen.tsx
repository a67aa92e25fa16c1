import { usernameSearch, type Runner } from '@charity/rules/contract/friends';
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
import { FriendRow } from './FriendRow';

const GROUPS = ['received', 'friend', 'sent'] as const;

type Line = Runner & { heading?: (typeof GROUPS)[number] };

const grouped = (runners: Runner[]): Line[] =>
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
  const lines: Line[] | undefined = username ? search.data?.runners : grouped(friends.data?.runners ?? []);

  return (
    <Screen bare title={t('social.friends')}>
      <View style={{ paddingHorizontal: GUTTER }}>
        <TextField
          label={t('social.search')}
          hint={t('social.ownUsername', { username: me.username })}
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
        renderItem={({ item: { heading, ...runner } }) =>
          heading ? (
            <Section title={t(`social.groups.${heading}`)}>
              <FriendRow {...runner} />
            </Section>
          ) : (
            <FriendRow {...runner} />
          )
        }
        empty={
          username ? (
            <EmptyState icon="search-outline" title={t('social.noMatch')} message={t('social.noMatchHint')} />
          ) : (
            <EmptyState icon="people-outline" title={t('social.noFriends')} message={t('social.privacy')} />
          )
        }
      />
    </Screen>
  );
}
