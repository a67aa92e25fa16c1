import { saveActivity } from '@charity/rules/contract/activities';
import { encodeRoute } from '@charity/rules/route';
import { uploadOf } from '@charity/rules/testing/uploads';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function downloadGpx(changes: object) {
  const member = await server.signUp();
  const body = uploadOf({ startedAt: '2027-01-10T08:00:00Z', ...changes });
  await member.call(saveActivity, { body });
  const headers = { authorization: `Bearer ${member.token}` };
  return server.app.inject({ url: `/activities/${body.id}/gpx`, headers });
}

test('a route is GPX 1.1, with a segment for each stretch, its title as text and no time on any point', async () => {
  const route = encodeRoute([
    [
      { lat: 48.85, lon: 0.00001 },
      { lat: 48.85123, lon: -2.35 },
    ],
    [
      { lat: -16.8, lon: 180 },
      { lat: 91, lon: 0 },
    ],
  ]);
  const { headers, body } = await downloadGpx({ ...route, type: 'hike', title: '</name> & جري 🌙\uffff' });
  expect(headers['content-type']).toBe('application/gpx+xml; charset=utf-8');
  expect(headers['content-disposition']).toMatch(/^attachment; filename="hike-2027-01-10-\w{6}\.gpx"$/);
  expect(body).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Charity Run" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata>
    <time>2027-01-10T08:00:00.000Z</time>
  </metadata>
  <trk>
    <name>&#60;/name&#62; &#38; جري 🌙</name>
    <type>hiking</type>
    <trkseg>
      <trkpt lat="48.85000" lon="0.00001"/>
      <trkpt lat="48.85123" lon="-2.35000"/>
    </trkseg>
    <trkseg>
      <trkpt lat="-16.80000" lon="-180.00000"/>
    </trkseg>
  </trk>
</gpx>
`);
});

test('an activity with no route and no title is an empty track', async () => {
  const { body } = await downloadGpx({ polyline: '', distanceM: 0 });
  expect(body).toContain('<trk>\n    <type>running</type>\n  </trk>');
});
