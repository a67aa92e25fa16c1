import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
import { Column } from '../../components/common/Stack';
import type { Reminders } from '../../hooks/useReminders';
import { NoticeAction } from './NoticeAction';
import { useMyLocation } from './useMyLocation';

/** Says so whenever reminders are not following the prayers where the phone is. */
export function PlaceNotice({ reminders }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const myLocation = useMyLocation();
  const { settings, timetable, onHold, farCity, zone } = reminders;

  function wording() {
    if (onHold) return { title: t('reminders.hold.title'), message: t('reminders.hold.message') };
    if (farCity) {
      return {
        title: t('reminders.far.title', { city: farCity }),
        message: t('reminders.far.message', { city: farCity, zone: zone.name }),
      };
    }
    if (timetable) return null;
    return {
      title: t('reminders.off.title'),
      message: t(settings.place ? 'reminders.off.travelled' : 'reminders.off.noPlace'),
    };
  }

  if (!settings.avoidPrayer && !farCity) {
    return <Notice icon="moon" title={t('reminders.off.title')} message={t('reminders.off.switchedOff')} />;
  }
  const words = wording();
  if (!words) return null;
  return (
    <Notice tone="caution" icon={settings.place ? 'airplane' : 'location'} {...words}>
      <Column>
        <NoticeAction look="primary" {...myLocation.button} />
        <NoticeAction
          label={t('reminders.place.chooseCity')}
          icon="search"
          onPress={() => navigation.navigate('CityPicker')}
        />
      </Column>
      {myLocation.failure && (
        <AppText role="alert" variant="label" tone="bad">
          {myLocation.failure}
        </AppText>
      )}
    </Notice>
  );
}
