import type { FeedItem } from '@charity/rules/contract/feed';
import { formatElapsed, formatTimePerKm, paceSecPerKm } from '@charity/rules/format';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { tint } from '../../theme/palettes';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { TypeBadge } from '../activities/TypeBadge';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { StatRow } from '../common/StatRow';
import { Touchable } from '../common/Touchable';

interface Props {
  item: FeedItem;
  onCheer: () => void;
  onOptions: () => void;
}

export function FriendActivityCard({ item, onCheer, onOptions }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { user, cheered, distanceM, movingSeconds } = item;
  return (
    <Card style={styles.card} testID="feed-item">
      <Row gap="md">
        <Avatar user={user} size={44} />
        <Column fill>
          <AppText variant="strong" numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText variant="small" tone="faint">
            {format.ago(item.startedAt)}
          </AppText>
        </Column>
        <TypeBadge type={item.type} />
      </Row>
      <StatRow
        stats={[
          { label: t('common.km'), value: format.km(distanceM) },
          { label: t('common.time'), value: formatElapsed(movingSeconds) },
          { label: t('common.pace'), value: formatTimePerKm(paceSecPerKm(distanceM, movingSeconds)) },
        ]}
      />
      <Row gap="md">
        <Touchable
          aria-label={t(cheered ? 'social.cheeredName' : 'social.cheerName', { name: user.displayName })}
          onPress={onCheer}
          style={[styles.cheer, cheered && styles.cheered]}
        >
          <Icon
            name={cheered ? 'thumbs-up' : 'thumbs-up-outline'}
            size={18}
            tone={cheered ? 'accent' : 'text'}
          />
          <AppText variant="label" tone={cheered ? 'accent' : 'text'}>
            {t(cheered ? 'social.cheered' : 'social.cheer')}
          </AppText>
        </Touchable>
        <AppText variant="label" tone="muted" style={{ flex: 1 }}>
          {t('social.cheers', { count: item.cheerCount })}
        </AppText>
        <IconButton
          icon="ellipsis-horizontal"
          tone="faint"
          label={t('social.optionsName', { name: user.displayName })}
          onPress={onOptions}
        />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { marginBottom: SPACE.sm, padding: SPACE.lg },
  cheer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.insetStrong,
  },
  cheered: { backgroundColor: tint(palette.accent) },
}));
