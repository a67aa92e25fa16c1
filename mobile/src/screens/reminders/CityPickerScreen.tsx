import type { City } from '@charity/rules/prayer/cities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Divider } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { useGoBack } from '../../components/common/ScreenHeader';
import { Column } from '../../components/common/Stack';
import { TextField } from '../../components/common/TextField';
import { showError } from '../../components/common/toast';
import { CityRow } from '../../components/reminders/CityRow';
import { useAccountId } from '../../hooks/useAccountId';
import { useNow } from '../../hooks/useNow';
import { useCitySearch } from '../../queries/cities';
import { changeSettings } from '../../stores/reminderStore';
import { GUTTER, SPACE } from '../../theme/tokens';
import { useMyLocation } from './useMyLocation';

export function CityPickerScreen() {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const goBack = useGoBack();
  const now = useNow(10_000);
  const myLocation = useMyLocation(goBack);
  const search = useCitySearch();
  const [typed, setTyped] = useState('');
  const cities = search.data?.(typed) ?? [];
  const offersLocation = !typed || search.isError;

  function choose({ name, countryCode, lat, lon, timeZone }: City) {
    changeSettings(accountId, { place: { source: 'city', name, countryCode, lat, lon, timeZone } }).catch(
      showError,
    );
    goBack();
  }

  const empty = typed.trim() ? (
    <EmptyState
      icon="search-outline"
      tone="muted"
      title={t('reminders.cities.noneTitle')}
      message={t('reminders.cities.none')}
    />
  ) : (
    <EmptyState
      icon="earth-outline"
      title={t('reminders.cities.startTitle')}
      message={t('reminders.cities.start')}
    />
  );

  return (
    <Screen
      bare
      title={t('reminders.place.chooseCity')}
      footer={
        <AppText variant="caption" tone="faint" centered>
          {t('reminders.cities.credit')}
        </AppText>
      }
    >
      <Column gap="sm" style={styles.top}>
        <TextField
          label={t('reminders.cities.field')}
          placeholder={t('reminders.cities.example')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => cities[0] && choose(cities[0])}
          autoCorrect={false}
          autoFocus={Platform.OS === 'web'}
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
        {offersLocation && <Button look="secondary" {...myLocation.button} />}
        {offersLocation && myLocation.failure && <Notice tone="bad" message={myLocation.failure} />}
      </Column>
      {search.isError && !search.isFetching ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="muted"
          title={t('reminders.cities.failedTitle')}
          message={t('reminders.cities.failed')}
        >
          <Button label={t('common.retry')} look="secondary" onPress={() => void search.refetch()} />
        </EmptyState>
      ) : (
        <PagedList
          query={search}
          refreshControl={undefined}
          empty={empty}
          data={cities}
          keyExtractor={({ id }) => String(id)}
          keyboardDismissMode="on-drag"
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => <CityRow city={item} now={now} onPress={() => choose(item)} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: GUTTER, paddingTop: SPACE.sm } });
