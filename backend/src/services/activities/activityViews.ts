import type {
  Activity,
  ActivityLine,
  ActivityWithShare,
  PointReasons,
} from '@charity/rules/contract/activities';
import { paceSecPerKm } from '@charity/rules/format';
import { monthOf } from '@charity/rules/months';
import { shareChangeOf, type HousePoints } from '@charity/rules/scoring/share';
import { getTableColumns } from 'drizzle-orm';
import { activities, type ActivityRow } from '../../db/schema/activities';
import { storedPointLines } from '../scoring/storedScore';

const { polyline, segmentBreaks, splitSeconds, ...listColumns } = getTableColumns(activities);
export { listColumns };

type ListedRow = Pick<ActivityRow, keyof typeof listColumns>;

/** Names each field, so that no trace of the route can slip into it. */
export function toLine(row: ListedRow): Required<ActivityLine> {
  return {
    id: row.id,
    type: row.type,
    title: row.title,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt.toISOString(),
    timeZone: row.timeZone,
    movingSeconds: row.movingSeconds,
    distanceM: row.distanceM,
    elevationGainM: row.elevationGainM,
    sessionId: row.sessionId,
    avgPaceSecPerKm: paceSecPerKm(row.distanceM, row.movingSeconds),
    houseIdAtTime: row.houseIdAtTime,
    month: monthOf(row.startedAt),
    voidNote: row.voidNote,
    points: row.points,
    pointLines: storedPointLines(row),
    zeroReason: row.zeroReason,
  };
}

/** With its route, so for its owner alone. */
export function toActivity(row: ActivityRow): Required<Activity> {
  return Object.assign(toLine(row), {
    userId: row.userId,
    status: 'saved' as const,
    splitSeconds: row.splitSeconds,
    polyline: row.polyline,
    segmentBreaks: row.segmentBreaks,
  });
}

/** `housePoints` are those of its month, and include it. */
export function toActivityWithShare(
  row: ActivityRow,
  housePoints: HousePoints,
  reasons: PointReasons | null,
): ActivityWithShare {
  return {
    activity: toActivity(row),
    share: shareChangeOf(housePoints, row.houseIdAtTime, row.points),
    reasons,
  };
}
