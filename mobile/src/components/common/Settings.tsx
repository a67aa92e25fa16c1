import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

const TEXT_START = 64;

/** An outlined card of divided rows. */
export function SettingsGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index, rows) => (
        <Fragment key={(row as { key?: string }).key}>
          {row}
          {index < rows.length - 1 && <Divider inset={TEXT_START} />}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowText {
  icon: IconName;
  label: string;
  hint?: string;
  danger?: boolean;
}

function RowBody({ icon, label, hint, danger, children }: RowText & { children: ReactNode }) {
  return (
    <Row gap="md" style={styles.row}>
      <IconDisc name={icon} tone={danger ? 'bad' : 'accent'} />
      <Column fill>
        <AppText variant="strong" tone={danger ? 'bad' : 'text'}>
          {label}
        </AppText>
        {hint && (
          <AppText variant="small" tone="faint">
            {hint}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

interface RowProps extends RowText {
  onPress?: () => void;
  /** In place of the chevron. */
  right?: ReactNode;
  /** A control under the row, such as a segmented one. */
  children?: ReactNode;
}

export function SettingsRow({ onPress, right, children, ...text }: RowProps) {
  const body = (
    <RowBody {...text}>
      {right ?? (onPress && <Icon name="chevron-forward" size={18} tone="faint" />)}
    </RowBody>
  );
  return (
    <View>
      {onPress ? <Touchable onPress={onPress}>{body}</Touchable> : body}
      {children && <View style={styles.control}>{children}</View>}
    </View>
  );
}

/** The whole row is the switch, which makes a target of the right size. */
export function SwitchRow({
  value,
  onChange,
  ...text
}: RowText & { value: boolean; onChange: (value: boolean) => void }) {
  const palette = usePalette();
  return (
    <Touchable role="switch" aria-label={text.label} aria-checked={value} onPress={() => onChange(!value)}>
      <RowBody {...text}>
        <View
          style={[
            styles.track,
            {
              backgroundColor: value ? palette.brand : palette.fieldEdge,
              alignItems: value ? 'flex-end' : 'flex-start',
            },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: palette.onVeil }]} />
        </View>
      </RowBody>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  control: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  track: { width: 48, padding: 3, borderRadius: 15 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
