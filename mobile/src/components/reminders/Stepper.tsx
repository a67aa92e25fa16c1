import { toLatinDigits } from '@charity/rules/digits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput } from 'react-native';
import { themedStyles, usePalette } from '../../theme/ThemeProvider';
import { RADIUS, TARGET, TYPE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Column, Row } from '../common/Stack';

interface Props {
  label: string;
  minutes: number;
  range: { min: number; max: number };
  step: number;
  onChange: (minutes: number) => void;
}

/** iOS's number pad has no minus sign. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function readMinutes(typed: string): number {
  const plain = toLatinDigits(typed)
    .replace(/\s|min$/g, '')
    .replace(/[−–]/, '-');
  return /^[+-]?\d+$/.test(plain) ? Number(plain) : NaN;
}

/** A number of minutes, stepped or typed. Only a value within the range is passed on. */
export function Stepper({ label, minutes, range: { min, max }, step, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [draft, setDraft] = useState<{ typed: string; before: number } | null>(null);
  const fits = (typed: string) => readMinutes(typed) >= min && readMinutes(typed) <= max;
  const isWrong = draft !== null && !/^[+-]?$/.test(draft.typed) && !fits(draft.typed);

  function type(typed: string) {
    const before = draft?.before ?? minutes;
    setDraft({ typed, before });
    // On the way to a refused "90" came a valid "9", which must not be what stays.
    onChange(fits(typed) ? readMinutes(typed) : before);
  }
  function move(by: number) {
    setDraft(null);
    onChange(Math.max(min, Math.min(max, minutes + by)));
  }

  return (
    <Column gap="xs">
      <Row style={styles.track}>
        <IconButton
          icon="remove"
          label={t('reminders.stepper.less', { label })}
          repeatable
          disabled={minutes <= min}
          onPress={() => move(-step)}
        />
        <Row fill gap="xs" justify="center">
          <TextInput
            aria-label={t('reminders.stepper.field', { label })}
            value={draft?.typed ?? `${min < 0 && minutes > 0 ? '+' : ''}${minutes}`}
            onChangeText={type}
            onBlur={() => setDraft(null)}
            keyboardType={min < 0 ? SIGNED_KEYPAD : 'number-pad'}
            keyboardAppearance={palette.isDark ? 'dark' : 'light'}
            returnKeyType="done"
            maxFontSizeMultiplier={1.3}
            selectTextOnFocus
            style={styles.input}
          />
          <AppText variant="label" tone="muted" maxFontSizeMultiplier={1.3} style={styles.unit}>
            {t('reminders.stepper.unit')}
          </AppText>
        </Row>
        <IconButton
          icon="add"
          label={t('reminders.stepper.more', { label })}
          repeatable
          disabled={minutes >= max}
          onPress={() => move(step)}
        />
      </Row>
      {isWrong && (
        <AppText role="alert" variant="small" tone="bad">
          {t('reminders.stepper.range', { min, max })}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { borderRadius: RADIUS.md, backgroundColor: palette.inset },
  input: {
    ...TYPE.value,
    // Room for "-120" at the largest text size.
    width: 56,
    height: TARGET,
    padding: 0,
    textAlign: 'right',
    color: palette.text,
    outlineColor: palette.accent,
  },
  unit: { flexBasis: 52, flexShrink: 1 },
}));
