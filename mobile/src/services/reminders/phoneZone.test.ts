import { phone, setClock } from './testing/phone';

/** Launches on a phone whose Date, like Hermes's, gives every date the standard offset of today. */
function offsetsAfterLaunch(zoneName: string, todayOffsetMin: number, dates: string[]) {
  phone.zone = zoneName;
  setClock(dates[0]);
  const date = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-todayOffsetMin);
  let offsets;
  jest.isolateModules(() => {
    const zone = require('./phoneZone').phoneZone();
    offsets = dates.map((each) => zone.offsetMin(Date.parse(each)));
  });
  date.mockRestore();
  return offsets;
}

test('a coming change of the standard offset is planned for', () => {
  // Kazakhstan left UTC+6 on 1 March 2024.
  expect(offsetsAfterLaunch('Asia/Almaty', 360, ['2024-02-20', '2024-03-05'])).toEqual([360, 300]);
});

test.each(['Asia/Almaty', 'Asia/Newtown'])(
  'a phone that contradicts the table about %s is believed',
  (name) => {
    expect(offsetsAfterLaunch(name, 420, ['2027-02-20', '2027-03-05'])).toEqual([420, 420]);
  },
);
