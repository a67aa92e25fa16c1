import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { Column, Row } from '../../components/common/Stack';
import { HouseBadge } from '../../components/house/HouseEmblem';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { ME_KEY, useMe } from '../../queries/me';
import { LegalLinks } from '../legal/LegalLinks';
import { AccountActions } from './AccountActions';
import { PreferenceSettings } from './PreferenceSettings';
import { PrivacySettings } from './PrivacySettings';

function Identity() {
  const me = useMe();
  return (
    <Row gap="lg">
      <Avatar user={me} size={86} />
      <Column fill gap="xs">
        <AppText variant="title" numberOfLines={2}>
          {me.displayName}
        </AppText>
        <AppText variant="small" tone="faint" numberOfLines={1}>
          @{me.username}
        </AppText>
        <Row>{me.houseId && <HouseBadge houseId={me.houseId} />}</Row>
      </Column>
    </Row>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const me = useMe();
  useRefreshOnFocus(ME_KEY);
  return (
    <Screen tab title={t('common.tabs.Profile')}>
      <Identity />
      <Button
        label={t('account.profile.edit')}
        look="secondary"
        size="small"
        onPress={() => navigate('EditProfile')}
      />
      <Section title={t('account.profile.running')}>
        <SettingsGroup>
          <SettingsRow
            icon="time-outline"
            label={t('account.profile.history')}
            onPress={() => navigate('History')}
          />
          <SettingsRow
            icon="star-outline"
            label={t('account.profile.myPoints')}
            onPress={() => navigate('MyPoints')}
          />
          <SettingsRow
            icon="trending-up-outline"
            label={t('activities.progress.title')}
            onPress={() => navigate('Progress')}
          />
          <SettingsRow
            icon="notifications-outline"
            label={t('account.profile.reminders')}
            onPress={() => navigate('Reminders')}
          />
          <SettingsRow
            icon="barbell-outline"
            label={t('account.profile.programs')}
            onPress={() => navigate('Programs')}
          />
          <SettingsRow
            icon="people-outline"
            label={t('account.profile.friends')}
            onPress={() => navigate('Friends')}
          />
        </SettingsGroup>
      </Section>
      <Section title={t('account.profile.giving')}>
        <SettingsGroup>
          <SettingsRow
            icon="swap-horizontal-outline"
            label={t('account.house.changeTitle')}
            hint={me.houseId ? t(`common.houses.${me.houseId}.name`) : undefined}
            onPress={() => navigate('ChangeHouse')}
          />
          <SettingsRow
            icon="ribbon-outline"
            label={t('account.profile.plans')}
            hint={t(`common.plans.${me.plan}`)}
            onPress={() => navigate('Plans')}
          />
          <SettingsRow
            icon="receipt-outline"
            label={t('account.profile.transparency')}
            onPress={() => navigate('Transparency')}
          />
        </SettingsGroup>
      </Section>
      <PreferenceSettings />
      <PrivacySettings />
      <AccountActions />
      <LegalLinks />
      <AppText variant="caption" tone="faint" centered>
        {t('common.appName')} {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
