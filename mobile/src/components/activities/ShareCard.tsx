import type { ShareChange } from '@charity/rules/contract/activities';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { ShownActivity } from '../../services/sync/localView';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { HouseEmblem } from '../house/HouseEmblem';
import { ShareBar } from '../house/ShareBar';

interface Props {
  activity: ShownActivity;
  share: ShareChange | null;
  /** Set when the totals could not be read just now. */
  staleAsOf?: string;
}

export function ShareCard({ activity, share, staleAsOf }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const houseId = activity.houseIdAtTime;
  const color = usePalette().houses[houseId];
  const [before, after] = share ? [format.share(share.before), format.share(share.after)] : [];

  function notes(): string[] {
    if (!share) return [t('activities.share.unknown')];
    const isHidden = before === after && share.after > share.before;
    const estimate = staleAsOf
      ? t('activities.share.estimateAsOf', { time: format.dateTime(staleAsOf) })
      : t('activities.share.estimate');
    return [
      ...(isHidden ? [t('activities.share.tooSmall')] : []),
      activity.isEstimate ? estimate : t('activities.share.final'),
    ];
  }

  return (
    <Card>
      <Row gap="md">
        <HouseEmblem houseId={houseId} size={40} />
        <Column fill>
          <AppText variant="heading">{t(`common.houses.${houseId}.name`)}</AppText>
          <AppText variant="small" tone="faint">
            {t('activities.share.title', { month: format.month(activity.month) })}
          </AppText>
        </Column>
      </Row>
      {share && (
        <>
          <AppText variant="stat" tone="faint" testID="share-change">
            {`${before} → `}
            <AppText variant="figure" color={color}>
              {after}
            </AppText>
          </AppText>
          <ShareBar houseId={houseId} share={share.after} />
        </>
      )}
      <AppText variant="small" tone="faint">
        {notes().join(' ')}
      </AppText>
    </Card>
  );
}
