import { expect, test } from 'vitest';
import { dayOfDate } from '../clock';
import { previewRamadan, ramadanToPlan, shouldOfferJumuah } from './offers';
import { runnerIn } from './testing/places';

test.each([
  [{ time: '12:00' }, true],
  [{ time: '14:30' }, true],
  [{ time: '10:30', runLengthMin: 90 }, true],
  [{ weekdayTimes: { 5: { kind: 'after', prayer: 'dhuhr', minutes: 30 } } }, true],
  [{ time: '09:00' }, false],
  [{ time: '18:00' }, false],
  [{ time: '12:00', weekdays: [4, 6] }, false],
  [{ time: '12:00', jumuahAnswered: true }, false],
])("with %j, offering Jumu'ah is %s", (settings, offered) => {
  expect(shouldOfferJumuah(runnerIn('paris', settings), dayOfDate('2027-01-12'))).toBe(offered);
});

test('Ramadan is asked about from a week before until Eid, once a year', () => {
  const dates = ['2027-01-31', '2027-02-01', '2027-03-08', '2027-03-09', '2028-01-21'];
  const asked = (settings) =>
    dates.map((date) => ramadanToPlan(runnerIn('paris', settings), dayOfDate(date))?.hijriYear ?? null);
  expect(asked({})).toEqual([null, 1448, 1448, null, 1449]);
  expect(asked({ ramadanAnsweredYear: 1448 })).toEqual([null, null, null, null, 1449]);
  expect(asked({ weekdays: [] }).filter(Boolean)).toEqual([]);
});

test('the preview counts the reminders that would come during iftar', () => {
  const preview = (ramadanTiming) => {
    const { settings, zone, local } = runnerIn('paris', { ramadanTiming, weekdays: [1] });
    const { first, last, duringIftar } = previewRamadan(
      settings,
      settings.place,
      zone,
      dayOfDate('2027-02-01'),
    );
    return [local(first.at), local(last.at), duringIftar];
  };
  expect(preview('keep')).toEqual(['2027-02-08 18:19', '2027-03-08 18:00', 2]);
  expect(preview('beforeIftar')).toEqual(['2027-02-08 16:54', '2027-03-08 17:40', 0]);
});
