import type { Activity, ActivityType } from '@charity/rules/contract/activities';
import { decodeRoute, type Position } from '@charity/rules/route';

/** GPX leaves the type open; these are the words that other trackers write and read. */
const TRACK_TYPES: Record<ActivityType, string> = { run: 'running', walk: 'walking', hike: 'hiking' };

/** XML has no way to write U+FFFE or U+FFFF. The contract keeps control characters out. */
const xmlText = (text: string) =>
  text.replace(/[\ufffe\uffff]/g, '').replace(/[<>&]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const isOnEarth = ({ lat, lon }: Position) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

/** The schema allows a longitude of -180, but not of 180. */
const trackPoint = ({ lat, lon }: Position) =>
  `      <trkpt lat="${lat.toFixed(5)}" lon="${(lon === 180 ? -180 : lon).toFixed(5)}"/>`;

/** GPX 1.1. The server holds no time or altitude for a point, so the start is the only time in it. */
export function toGpx(activity: Activity): string {
  const name = activity.title ? [`    <name>${xmlText(activity.title)}</name>`] : [];
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Charity Run" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <metadata>',
    `    <time>${activity.startedAt}</time>`,
    '  </metadata>',
    '  <trk>',
    ...name,
    `    <type>${TRACK_TYPES[activity.type]}</type>`,
    ...decodeRoute(activity).flatMap((segment) => [
      '    <trkseg>',
      ...segment.filter(isOnEarth).map(trackPoint),
      '    </trkseg>',
    ]),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}
