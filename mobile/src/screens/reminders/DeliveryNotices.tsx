import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { showError } from '../../components/common/toast';
import { useAccountId } from '../../hooks/useAccountId';
import type { Reminders } from '../../hooks/useReminders';
import { needsExactAlarms } from '../../services/reminders/exactAlarms';
import { allowExactAlarms, allowNotifications } from '../../stores/reminderStore';
import { NoticeAction } from './NoticeAction';

const IS_WEB = Platform.OS === 'web';

/** Whatever stands between a planned reminder and its arriving on time, and the way to clear it. */
export function DeliveryNotices({
  reminders: { settings, permission, exactAlarms },
}: {
  reminders: Reminders;
}) {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const isOn = settings.weekdays.length > 0;
  const blocked = { tone: 'bad', icon: 'notifications-off', title: t('reminders.permission.title') } as const;

  if (permission === 'unsupported')
    return <Notice {...blocked} message={t('reminders.permission.unsupported')} />;
  if (permission === 'denied') {
    return (
      <Notice
        {...blocked}
        message={t(IS_WEB ? 'reminders.permission.deniedWeb' : 'reminders.permission.denied')}
      >
        {!IS_WEB && (
          <NoticeAction
            label={t('reminders.permission.settings')}
            onPress={() => void Linking.openSettings().catch(showError)}
          />
        )}
      </Notice>
    );
  }
  if (!isOn) return null;
  if (permission === 'undetermined') {
    return (
      <Notice {...blocked} message={t('reminders.permission.undetermined')}>
        <NoticeAction
          label={t('reminders.permission.allow')}
          onPress={() => void allowNotifications().catch(showError)}
        />
      </Notice>
    );
  }
  if (needsExactAlarms() && !exactAlarms) {
    return (
      <Notice
        tone="caution"
        icon="alarm"
        title={t('reminders.exact.title')}
        message={t('reminders.exact.message')}
      >
        <NoticeAction
          label={t('reminders.exact.allow')}
          onPress={() => void allowExactAlarms(accountId).catch(showError)}
        />
      </Notice>
    );
  }
  return IS_WEB ? <Notice icon="globe-outline" message={t('reminders.permission.web')} /> : null;
}
