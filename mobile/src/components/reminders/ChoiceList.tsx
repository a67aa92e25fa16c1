import type { ReactNode } from 'react';
import { tint } from '../../theme/palettes';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';

export interface ChoiceProps<Value> {
  label: string;
  options: { value: Value; label: string; hint?: string; detail?: ReactNode }[];
  /** Null while none is chosen. */
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice among options that each need a line of explanation. */
export function ChoiceList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap="xs">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} tone={chosen ? 'accent' : 'faint'} />
            <Column fill>
              <AppText variant="strong">{option.label}</AppText>
              {option.hint && (
                <AppText variant="small" tone="muted">
                  {option.hint}
                </AppText>
              )}
              {option.detail}
            </Column>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
  },
  chosen: { backgroundColor: tint(palette.brand) },
}));
