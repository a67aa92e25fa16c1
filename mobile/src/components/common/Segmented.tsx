import { View } from 'react-native';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Orange in settings; otherwise a raised tile. */
  orange?: boolean;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  orange,
}: Props<Value>) {
  const styles = useStyles();
  const chosenTone = orange ? 'onBrand' : 'text';
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && (orange ? styles.orange : styles.raised)]}
          >
            <AppText variant="label" tone={chosen ? chosenTone : 'muted'} centered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.md, backgroundColor: palette.inset },
  // Sized from their labels, so that a long word is not broken on a small phone.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md - 3,
  },
  raised: {
    backgroundColor: palette.isDark ? palette.outline : palette.card,
    boxShadow: '0 1px 4px #1C19171F',
  },
  orange: { backgroundColor: palette.brand },
}));
