import { Fragment } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

export function StatRow({ stats }: { stats: { label: string; value: string; testID?: string }[] }) {
  const rule = { width: 1, height: 28, backgroundColor: usePalette().outline };
  return (
    <Row gap="xs">
      {stats.map(({ label, value, testID }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={rule} />}
          <Column fill accessible>
            <AppText variant="stat" centered testID={testID}>
              {value}
            </AppText>
            <AppText variant="caption" tone="faint" centered>
              {label}
            </AppText>
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}
