import { activityType } from '@charity/rules/contract/activities';
import { finishedRecording } from '@charity/rules/recording/finish';
import { measureTrack } from '@charity/rules/recording/replay';
import { previewPoints } from '@charity/rules/scoring/preview';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

const USAGE = `Usage: npm run -s replay -- FILE...

Plays each track through the app's recorder and prints one JSON line per file:
  {"distanceM", "movingSeconds", "points", "suggestedType", "upload"}
A file is {"type": "run|walk|hike", "points": [{"t", "lat", "lon", "accuracyM"?, "altitudeM"?, "speedMps"?}]},
with t in milliseconds since 1970. "points" in the reply is what a new free account earns, and
"upload" is the body of POST /activities.`;

// A fix that lacks its time or place is the recorder's to skip; it does not spoil the file.
const required = z.number().catch(NaN);
const optional = z.number().optional().catch(undefined);
const trackFile = z.object({
  type: activityType,
  points: z.array(
    z.object({
      t: required,
      lat: required,
      lon: required,
      accuracyM: optional,
      altitudeM: optional,
      speedMps: optional,
      mocked: z.boolean().optional().catch(undefined),
    }),
  ),
});

function replay(file: string) {
  // npm runs scripts from the project's root; paths are meant from where the command was typed.
  const track = trackFile.parse(JSON.parse(readFileSync(resolve(process.env.INIT_CWD ?? '', file), 'utf8')));
  const totals = measureTrack(track.type, track.points);
  if (!totals) throw new Error('No fix has a time, a place and an accuracy within 30 m.');
  const details = { id: randomUUID(), type: track.type, timeZone: 'UTC' };
  const { upload, suggestedType } = finishedRecording(details, totals);
  const { points } = previewPoints(upload, { nowMs: totals.endedAt });
  return { distanceM: upload.distanceM, movingSeconds: upload.movingSeconds, points, suggestedType, upload };
}

const files = process.argv.slice(2);
if (files.length === 0 || files.includes('--help')) {
  console.log(USAGE);
  process.exitCode = files.length === 0 ? 2 : 0;
} else {
  for (const file of files) {
    try {
      console.log(JSON.stringify(replay(file)));
    } catch (error) {
      console.error(`${file}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
      process.exitCode = 1;
    }
  }
}
