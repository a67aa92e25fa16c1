import type { ShareChange } from '@charity/rules/contract/activities';
import { formatShareChange } from '@charity/rules/format';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { ShownActivity } from '../../services/sync/localView';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';
import { ShareBar } from '../house/ShareBar';

interface Props {
  activity: ShownActivity;
  share: ShareChange | null;
  /** Set when the totals could not be read just now. */
  staleAsOfMs?: number;
}

/** The House's share of the month without the activity, then with it. */
export function ShareMove({ activity, share, staleAsOfMs }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const houseId = activity.houseIdAtTime;
  const color = usePalette().houses[houseId];
  const shown = share && formatShareChange(share, format.language);

  function note(): string {
    if (!share) return t('activities.share.afterSync');
    if (!activity.isEstimate) return t('activities.share.final');
    if (staleAsOfMs === undefined) return t('activities.share.estimate');
    return t('activities.share.estimateAsOf', { time: format.dateTime(staleAsOfMs) });
  }

  return (
    <Column accessible gap="sm">
      <Column>
        <AppText variant="label" tone="muted">
          {t('activities.share.title', { month: format.month(activity.month) })}
        </AppText>
        {shown && (
          <AppText variant="stat" tone="faint" testID="share-change">
            {`${shown.before} → `}
            <AppText variant="figure" color={color}>
              {shown.after}
            </AppText>
          </AppText>
        )}
      </Column>
      {share && <ShareBar houseId={houseId} share={share.after} />}
      <AppText variant="small" tone="faint">
        {note()}
        {share?.after === 1 && ` ${t('activities.share.alone')}`}
      </AppText>
    </Column>
  );
}
