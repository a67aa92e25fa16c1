import type { Best } from '@charity/rules/contract/progress';
import { formatElapsed } from '@charity/rules/format';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

/** The bests that one activity holds, the longest first. */
export function BestBadges({ bests, areNew }: { bests: Best[]; areNew?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (bests.length === 0) return null;
  const times = bests.map(({ km, seconds }) =>
    t('activities.bests.time', { km, time: formatElapsed(seconds) }),
  );
  return (
    <Row accessible gap="sm" style={styles.medal} testID="bests">
      <Icon name="trophy" size={16} tone="onBrand" />
      <AppText variant="label" tone="onBrand" style={styles.text}>
        {t(areNew ? 'activities.bests.new' : 'activities.bests.held', {
          count: bests.length,
          times: times.reverse().join(', '),
        })}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  medal: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: palette.gold,
  },
  text: { flexShrink: 1 },
}));
