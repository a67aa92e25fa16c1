import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/common/Icon';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import type { Reminders } from '../../hooks/useReminders';
import { MosqueOptions } from './MosqueOptions';
import { RamadanOptions } from './RamadanOptions';
import { RunOptions } from './RunOptions';

export function MoreOptions({ reminders }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { avoidPrayer } = reminders.settings;
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="options-outline"
          label={t(open ? 'reminders.more.hide' : 'reminders.more.show')}
          hint={t(avoidPrayer ? 'reminders.more.hint' : 'reminders.weekTimes.title')}
          right={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="faint" />}
          onPress={() => setOpen(!open)}
        />
      </SettingsGroup>
      {open && <RunOptions reminders={reminders} />}
      {open && avoidPrayer && <MosqueOptions reminders={reminders} />}
      {open && avoidPrayer && <RamadanOptions reminders={reminders} />}
    </>
  );
}
