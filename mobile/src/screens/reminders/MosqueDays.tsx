import type { Day } from '@charity/rules/clock';
import { PRAYERS } from '@charity/rules/prayer/convention';
import type { TypedDay } from '@charity/rules/prayer/mosqueFit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/Dialog';
import { Section } from '../../components/common/Section';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { Column, Row } from '../../components/common/Stack';
import { useDayNames } from './useDayNames';

interface Props {
  days: TypedDay[];
  onEdit: (typed: TypedDay) => void;
  onRemove: (day: Day) => void;
}

export function MosqueDays({ days, onEdit, onRemove }: Props) {
  const { t } = useTranslation();
  const names = useDayNames();
  const [removing, setRemoving] = useState<Day | null>(null);
  const dateOf = (day: Day) => names.format(day, 'D MMMM YYYY');
  return (
    <Section title={t('reminders.match.days')}>
      <SettingsGroup>
        {days.map((typed) => (
          <Row key={typed.day}>
            <Column fill>
              <SettingsRow
                icon="create-outline"
                label={dateOf(typed.day)}
                hint={PRAYERS.map((prayer) => typed.times[prayer]).join('  ')}
                right={false}
                onPress={() => onEdit(typed)}
              />
            </Column>
            <IconButton
              icon="trash-outline"
              tone="faint"
              label={t('reminders.match.removeDay', { date: dateOf(typed.day) })}
              onPress={() => setRemoving(typed.day)}
            />
          </Row>
        ))}
      </SettingsGroup>
      {removing !== null && (
        <ConfirmDialog
          danger
          title={t('reminders.match.removeDay', { date: dateOf(removing) })}
          confirmLabel={t('reminders.match.remove')}
          onClose={() => setRemoving(null)}
          onConfirm={() => {
            setRemoving(null);
            onRemove(removing);
          }}
        />
      )}
    </Section>
  );
}
