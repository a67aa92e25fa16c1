import type { ActivityUpload } from '../contract/activities';
import { encodeRoute, METRES_PER_DEGREE } from '../route';

let uploadCount = 0;

/** A run due north whose route, splits and times all agree: 3,200 m at 6:00/km unless told otherwise. */
export function uploadOf(changes: Partial<ActivityUpload> & { startedAt: string }): ActivityUpload {
  const { distanceM = 3200, movingSeconds = Math.round(distanceM * 0.36) } = changes;
  const route = [0, 0.5, 1].map((part) => ({ lat: 48 + (part * distanceM) / METRES_PER_DEGREE, lon: 2.35 }));
  return {
    id: `00000000-0000-4000-8000-${String(++uploadCount).padStart(12, '0')}`,
    type: 'run',
    title: '',
    endedAt: new Date(Date.parse(changes.startedAt) + movingSeconds * 1000).toISOString(),
    timeZone: 'UTC',
    movingSeconds,
    distanceM,
    elevationGainM: 0,
    splitSeconds: Array.from({ length: Math.floor(distanceM / 1000) }, () =>
      Math.floor((movingSeconds * 1000) / distanceM),
    ),
    ...encodeRoute([route]),
    ...changes,
  };
}
