import { clockAt } from '@charity/rules/clock';
import { HIGH_LATITUDE_RULES, PRAYERS, RANGES, type ReminderSettings } from '@charity/rules/prayer/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Section } from '../../components/common/Section';
import { SettingsGroup, SettingsRow, SwitchRow } from '../../components/common/Settings';
import { Column, Row } from '../../components/common/Stack';
import { ChoiceRow } from '../../components/reminders/ChoiceRow';
import { Stepper } from '../../components/reminders/Stepper';
import { TimeDialog } from '../../components/reminders/TimeDialog';
import type { Reminders } from '../../hooks/useReminders';

/** What makes the computed times agree with one's own mosque. */
export function MosqueOptions({
  reminders: { settings, timetable, today, zone, change },
}: {
  reminders: Reminders;
}) {
  const { t } = useTranslation();
  const [pickingStart, setPickingStart] = useState(false);
  const { jumuah } = settings;
  const changeJumuah = (part: Partial<ReminderSettings['jumuah']>) =>
    change((now) => ({ jumuah: { ...now.jumuah, ...part } }));

  return (
    <Section title={t('reminders.mosque')}>
      <SettingsGroup>
        <SwitchRow
          icon="people-outline"
          label={t('reminders.jumuah.label')}
          hint={t('reminders.jumuah.hint')}
          value={jumuah.on}
          onChange={(on) => changeJumuah({ on })}
        />
        {jumuah.on && (
          <SettingsRow
            icon="time-outline"
            label={t('reminders.jumuah.start')}
            right={<AppText variant="stat">{jumuah.start}</AppText>}
            onPress={() => setPickingStart(true)}
          />
        )}
        {jumuah.on && (
          <SettingsRow icon="hourglass-outline" label={t('reminders.jumuah.length')}>
            <Stepper
              label={t('reminders.jumuah.length')}
              minutes={jumuah.lengthMin}
              range={RANGES.jumuahLengthMin}
              step={15}
              onChange={(lengthMin) => changeJumuah({ lengthMin })}
            />
          </SettingsRow>
        )}
        <SwitchRow
          icon="partly-sunny-outline"
          label={t('reminders.hanafi.label')}
          hint={t('reminders.hanafi.hint')}
          value={settings.asr === 'hanafi'}
          onChange={(on) => change({ asr: on ? 'hanafi' : 'standard' })}
        />
        <ChoiceRow
          icon="earth-outline"
          label={t('reminders.latitude.label')}
          message={t('reminders.latitude.message')}
          options={HIGH_LATITUDE_RULES.map((value) => ({
            value,
            label: t(`reminders.latitude.${value}.label`),
            hint: t(`reminders.latitude.${value}.hint`),
          }))}
          value={settings.highLatitudeRule}
          onChange={(highLatitudeRule) => change({ highLatitudeRule })}
        />
        <SettingsRow
          icon="swap-horizontal-outline"
          label={t('reminders.offsets.label')}
          hint={t('reminders.offsets.hint')}
        >
          <Column gap="sm">
            {PRAYERS.map((prayer) => (
              <Row key={prayer} gap="sm">
                <Column style={{ minWidth: 60 }}>
                  <AppText variant="label">{t(`reminders.prayers.${prayer}`)}</AppText>
                  {timetable && (
                    <AppText variant="small" tone="faint">
                      {clockAt(timetable(today).times[prayer], zone)}
                    </AppText>
                  )}
                </Column>
                <Column fill>
                  <Stepper
                    label={t('reminders.offsets.of', { prayer: t(`reminders.prayers.${prayer}`) })}
                    minutes={settings.offsetsMin[prayer]}
                    range={RANGES.offsetMin}
                    step={1}
                    onChange={(minutes) =>
                      change((now) => ({ offsetsMin: { ...now.offsetsMin, [prayer]: minutes } }))
                    }
                  />
                </Column>
              </Row>
            ))}
          </Column>
        </SettingsRow>
      </SettingsGroup>
      {pickingStart && (
        <TimeDialog
          title={t('reminders.jumuah.start')}
          time={jumuah.start}
          onDone={(start) => {
            setPickingStart(false);
            if (start) changeJumuah({ start });
          }}
        />
      )}
    </Section>
  );
}
