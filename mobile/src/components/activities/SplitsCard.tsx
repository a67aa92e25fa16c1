import { formatElapsed, formatTimePerKm } from '@charity/rules/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import type { Split } from './splits';
import { SplitsChart } from './SplitsChart';

const FIRST_ROWS = 12;
const MORE_ROWS = 50;

function SplitRow({ split, striped }: { split: Split; striped: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const km = split.endM % 1000 === 0 ? format.integer(split.endM / 1000) : format.km(split.endM);
  const pace = formatTimePerKm(split.secPerKm);
  const time = formatElapsed(split.elapsedSeconds);
  const label = t(split.isFastest ? 'activities.splits.fastestRow' : 'activities.splits.row', {
    km,
    pace,
    time,
  });
  return (
    <Row accessible role="group" aria-label={label} style={[styles.row, striped && styles.striped]}>
      <AppText variant="strong" tone="muted" style={styles.cell}>
        {km}
      </AppText>
      <Row fill gap="xs">
        <AppText variant="value" tone={split.isFastest ? 'accent' : 'text'}>
          {pace}
        </AppText>
        {split.isFastest && <Icon name="flash" size={13} tone="accent" />}
      </Row>
      <AppText variant="strong" tone="muted" style={styles.lastCell}>
        {time}
      </AppText>
    </Row>
  );
}

export function SplitsCard({ splits }: { splits: Split[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(FIRST_ROWS);
  return (
    <Card title={t('activities.splits.title')} icon="stats-chart">
      {splits.length > 1 && <SplitsChart splits={splits} />}
      <Column>
        <Row aria-hidden style={styles.row}>
          {(['km', 'pace', 'time'] as const).map((column) => (
            <AppText
              key={column}
              variant="caption"
              tone="faint"
              style={column === 'time' ? styles.lastCell : styles.cell}
            >
              {t(`common.${column}`)}
            </AppText>
          ))}
        </Row>
        {splits.slice(0, rowCount).map((split, index) => (
          <SplitRow key={split.endM} split={split} striped={index % 2 === 0} />
        ))}
      </Column>
      {splits.length > rowCount && (
        <Button
          label={t('activities.splits.more', { count: Math.min(MORE_ROWS, splits.length - rowCount) })}
          look="text"
          size="small"
          onPress={() => setRowCount(rowCount + MORE_ROWS)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md, borderRadius: RADIUS.sm },
  striped: { backgroundColor: palette.inset },
  cell: { flex: 1 },
  lastCell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
