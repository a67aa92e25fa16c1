import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TYPE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';

/** The width of a heavy numeral, as a part of its size. */
const NUMERAL_WIDTH = 0.62;

/** Shrinks to stay on one line, since a sum of money must not wrap or be cut short. */
export function HeroAmount({ label, amount }: { label: string; amount: string }) {
  const [width, setWidth] = useState(240);
  const fontSize = Math.min(TYPE.display.fontSize ?? 0, width / (amount.length * NUMERAL_WIDTH));
  return (
    <View accessible onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}>
      <AppText variant="section" tone="faint">
        {label}
      </AppText>
      <AppText
        variant="display"
        allowFontScaling={false}
        style={{ fontSize, letterSpacing: -fontSize / 32 }}
        testID="hero-amount"
      >
        {amount}
      </AppText>
    </View>
  );
}

interface LineProps {
  label: string;
  hint?: string;
  amount: string;
  isTotal?: boolean;
}

/** One line of a sum. */
export function AmountLine({ label, hint, amount, isTotal }: LineProps) {
  return (
    <Column accessible>
      <Row wrap style={styles.line}>
        <AppText variant={isTotal ? 'strong' : 'body'} tone={isTotal ? 'text' : 'muted'} style={styles.label}>
          {label}
        </AppText>
        <AppText variant={isTotal ? 'value' : 'strong'} style={styles.amount}>
          {amount}
        </AppText>
      </Row>
      {hint && (
        <AppText variant="small" tone="faint">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: SPACE.sm },
  label: { flexShrink: 1 },
  amount: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
