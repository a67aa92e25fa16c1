import { deliver, gps, resetGps } from '../../testing/mocks/location';
import { locationAccess, watchSignal } from './locationSource';

beforeEach(resetGps);

it('makes a permission request only when there is something to ask', async () => {
  expect([await locationAccess(true), gps.requestCount]).toEqual(['granted', 0]);
  gps.permission = { granted: true, android: { accuracy: 'coarse' } };
  expect([await locationAccess(true), gps.requestCount]).toEqual(['approximate', 1]);
});

it("gets a signal from GPS alone, with Google's network location off", async () => {
  gps.networkLocation = false;
  const onFix = jest.fn();
  await watchSignal(onFix);
  await deliver([{ t: 1, lat: 48.85, lon: 2.35 }]);
  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ lat: 48.85, lon: 2.35 }));
});
