import { shouldOfferJumuah } from '@charity/rules/prayer/offers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Stack';
import { TimeDialog } from '../../components/reminders/TimeDialog';
import type { Reminders } from '../../hooks/useReminders';
import { NoticeAction } from './NoticeAction';

export function JumuahOffer({ reminders }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { settings, today, change } = reminders;
  if (!shouldOfferJumuah(reminders, today)) return null;
  return (
    <Notice icon="people" title={t('reminders.jumuah.offerTitle')} message={t('reminders.jumuah.offer')}>
      <Row wrap>
        <NoticeAction label={t('reminders.jumuah.accept')} onPress={() => setPicking(true)} />
        <NoticeAction
          look="text"
          label={t('reminders.jumuah.decline')}
          onPress={() => change({ jumuahAnswered: true })}
        />
      </Row>
      {picking && (
        <TimeDialog
          title={t('reminders.jumuah.start')}
          time={settings.jumuah.start}
          onDone={(start) => {
            setPicking(false);
            if (start)
              change(({ jumuah }) => ({ jumuah: { ...jumuah, on: true, start }, jumuahAnswered: true }));
          }}
        />
      )}
    </Notice>
  );
}
