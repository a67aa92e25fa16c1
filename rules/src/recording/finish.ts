import type { ActivityType, ActivityUpload } from '../contract/activities';
import { paceSecPerKm } from '../format';
import { encodeRoute } from '../route';
import type { LeftOut, Totals } from './totals';

export const WALK_PACE_SEC_PER_KM = 9 * 60;
/** Only a race walker keeps this up. */
const RUN_PACE_SEC_PER_KM = 7 * 60;
export const HIKE_GAIN_M = 150;

/** What is known of an activity when it starts. */
export type RecordingDetails = Pick<ActivityUpload, 'id' | 'type' | 'timeZone' | 'sessionId'>;

export interface FinishedRecording {
  upload: ActivityUpload;
  /** The upload's own type where there is nothing to suggest. It is offered, never applied. */
  suggestedType: ActivityType;
  leftOut: LeftOut[];
}

function suggestType(chosen: ActivityType, totals: Totals): ActivityType {
  const { distanceM, movingSeconds, elevationGainM, leftOut } = totals;
  const pace = paceSecPerKm(distanceM, movingSeconds);
  const droppedM = leftOut.find(({ reason }) => reason === 'too_fast_for_type')?.distanceM ?? 0;
  const ran = droppedM > distanceM || (pace > 0 && pace < RUN_PACE_SEC_PER_KM);
  if (chosen !== 'run' && ran) return 'run';
  if (chosen === 'hike' || elevationGainM > HIKE_GAIN_M) return 'hike';
  return pace > WALK_PACE_SEC_PER_KM ? 'walk' : chosen;
}

export function finishedRecording(details: RecordingDetails, totals: Totals): FinishedRecording {
  const { id, type, timeZone, sessionId } = details;
  const { startedAt, endedAt, route, distanceM, movingSeconds, elevationGainM, splitSeconds, leftOut } =
    totals;
  return {
    upload: {
      id,
      type,
      title: '',
      startedAt: new Date(startedAt).toISOString(),
      endedAt: new Date(endedAt).toISOString(),
      timeZone,
      distanceM,
      movingSeconds,
      elevationGainM,
      splitSeconds,
      ...encodeRoute(route),
      sessionId,
    },
    suggestedType: suggestType(type, totals),
    leftOut,
  };
}
