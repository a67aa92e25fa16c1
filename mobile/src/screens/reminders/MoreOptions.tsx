import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/common/Icon';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import type { Reminders } from '../../hooks/useReminders';
import { MosqueOptions } from './MosqueOptions';
import { RunOptions } from './RunOptions';

export function MoreOptions({ reminders }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="options-outline"
          label={t(open ? 'reminders.more.hide' : 'reminders.more.show')}
          hint={t('reminders.more.hint')}
          right={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="faint" />}
          onPress={() => setOpen(!open)}
        />
      </SettingsGroup>
      {open && <RunOptions reminders={reminders} />}
      {open && <MosqueOptions reminders={reminders} />}
    </>
  );
}
