import { withMethod } from '@charity/rules/prayer/localConvention';
import { METHOD_TABLE, METHODS, usualMethod, type Method } from '@charity/rules/prayer/methods';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useGoBack } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { ChoiceList } from '../../components/reminders/ChoiceList';
import { useReminders, type Reminders } from '../../hooks/useReminders';
import { describeConvention } from '../../services/reminders/reminderText';
import { SPACE } from '../../theme/tokens';
import { RemindersUnloaded } from './RemindersUnloaded';

const WIDESPREAD: Method[] = ['MWL', 'ISNA', 'UmmAlQura', 'Egypt', 'France'];

function MethodLists({ reminders: { settings, countryCode, mosque, change } }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const optionFor = (value: Method) => ({
    value,
    label: t(`reminders.method.names.${value}`),
    hint: describeConvention(METHOD_TABLE[value]),
  });
  const usual = {
    ...optionFor(usualMethod(countryCode)),
    value: 'usual',
    hint: t('reminders.method.follows'),
  } as const;
  const national = METHODS.filter((method) => !WIDESPREAD.includes(method)).map(optionFor);
  const lists = [
    { label: t('reminders.method.usual'), options: [usual] },
    { label: t('reminders.method.widespread'), options: WIDESPREAD.map(optionFor) },
    {
      label: t('reminders.method.national'),
      options: national.sort((a, b) => a.label.localeCompare(b.label)),
    },
  ];

  function choose(value: Method | 'usual') {
    change((now) => withMethod(now, value === 'usual' ? null : value, countryCode));
    goBack();
  }

  return (
    <>
      {mosque?.convention && <Notice message={t('reminders.method.overruled')} />}
      {lists.map((list) => (
        <Section key={list.label} title={list.label}>
          <Card style={styles.card}>
            <ChoiceList<Method | 'usual'> {...list} value={settings.method ?? 'usual'} onChange={choose} />
          </Card>
        </Section>
      ))}
    </>
  );
}

export function PrayerMethodScreen() {
  const { t } = useTranslation();
  const reminders = useReminders();
  return (
    <Screen title={t('reminders.method.label')}>
      {reminders ? <MethodLists reminders={reminders} /> : <RemindersUnloaded />}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.xs } });
