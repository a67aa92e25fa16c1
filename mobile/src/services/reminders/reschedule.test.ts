import {
  allowLocation,
  BIRMINGHAM,
  EVERY_DAY,
  flyTo,
  MAKKAH,
  PARIS,
  pendingTimes,
  phone,
  setClock,
} from './testing/phone';
import { scheduleNotificationAsync } from 'expo-notifications';
import { AppState } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { changeSettings } from '../../stores/reminderStore';
import { rows } from '../../testing/mocks/androidStorage';
import { gps } from '../../testing/mocks/location';
import { tray } from '../../testing/mocks/notifications';
import { tasks } from '../../testing/mocks/taskManager';
import { writePreferences } from '../preferences';
import { endSession, startSession } from '../session';
import fixture from './fixtures/v1.json';
import { phoneClockKey } from './phoneZone';
import { readPrayerStatus } from './prayerStatus';
import { reschedule, topUp } from './reschedule';
import { readSaved } from './savedReminders';
import './topUpTask';

const RUNNER = 'runner';
const remind = (more = {}) =>
  changeSettings(RUNNER, { weekdays: EVERY_DAY, time: '13:00', place: BIRMINGHAM, method: 'MWL', ...more });
const bodies = () => tray.pending.map(({ content }) => content.body);
const runInBackground = () => tasks.get('top-up-reminders')();

async function remindByLocation() {
  allowLocation();
  await remind({ place: null });
  await topUp('quietly');
}

beforeEach(async () => {
  tray.allow();
  await i18n.changeLanguage('en');
  await startSession(RUNNER, 'token');
});

describe('delivery', () => {
  test('60 are pending, the last asks for the app, and the background task tops them up', async () => {
    await remind();
    expect(bodies().map((body) => body.includes('Open the app'))).toEqual([...Array(59).fill(false), true]);
    setClock('2027-05-20T08:00+01:00');
    await runInBackground();
    expect(pendingTimes()).toHaveLength(60);
    expect(pendingTimes()[59]).toBe('2027-07-18 13:35');
  });

  test('rescheduling many times at once leaves one reminder a day', async () => {
    await remind();
    const once = pendingTimes();
    const first = reschedule();
    while (tray.pending.length === 60) await Promise.resolve();
    await Promise.all([first, reschedule(), topUp('quietly'), runInBackground(), reschedule()]);
    expect(pendingTimes()).toEqual(once);
  });

  test('a day already reminded is not reminded again when its window grows', async () => {
    await remind();
    setClock('2027-04-10T13:30:20+01:00');
    await reschedule();
    await changeSettings(RUNNER, { bufferMin: 30 });
    expect(pendingTimes()[0]).toBe('2027-04-11 13:40');
    await changeSettings(RUNNER, { time: '15:00' });
    expect(pendingTimes()[0]).toBe('2027-04-10 15:00');
  });

  test('a pending reminder keeps its time when a smaller buffer would put it in the past', async () => {
    await remind();
    setClock('2027-04-10T13:25+01:00');
    await changeSettings(RUNNER, { bufferMin: 10 });
    await runInBackground();
    expect(pendingTimes().slice(0, 2)).toEqual(['2027-04-10 13:30', '2027-04-11 13:20']);
  });

  test('a reminder about to ring is left alone, and its day gets no other', async () => {
    await remind();
    const [imminent] = tray.pending;
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-04-10T13:29:59.500+01:00'));
    await changeSettings(RUNNER, { bufferMin: 30 });
    expect(tray.pending[0]).toBe(imminent);
    expect(pendingTimes()[1]).toBe('2027-04-11 13:40');
  });

  test('trying another time and coming back does not repeat the day', async () => {
    await remind();
    setClock('2027-04-10T13:32+01:00');
    await changeSettings(RUNNER, { time: '15:00' });
    await changeSettings(RUNNER, { time: '13:00', bufferMin: 30 });
    expect(pendingTimes()[0]).toBe('2027-04-11 13:40');
  });

  test("replaces the first release's pending reminders, and leaves the recorder's notification", async () => {
    const trigger = { type: 'date', date: new Date('2027-04-10T09:00Z') };
    for (const identifier of ['4f1c9a52', 'recording-still'])
      await scheduleNotificationAsync({ identifier, trigger });
    await remind({ weekdays: [] });
    expect(tray.pending.map(({ identifier }) => identifier)).toEqual(['recording-still']);
  });

  test('what was missed while the phone was off is not replayed', async () => {
    await remind();
    setClock('2027-04-13T13:45+01:00');
    await reschedule();
    expect(pendingTimes()[0]).toBe('2027-04-14 13:29');
  });

  test('the text names its time and never says "now"', async () => {
    await remind();
    expect(bodies()[0]).toBe('Your run is planned for 13:30, moved from 13:00 for Dhuhr (13:10).');
    expect(bodies().join()).not.toMatch(/\bnow\b/i);
  });

  test('with no place, reminders keep their time and say why', async () => {
    await remind({ place: null });
    expect([pendingTimes()[0], bodies()[0]]).toEqual([
      '2027-04-10 13:00',
      'Your run is planned for 13:00. Prayer-aware off.',
    ]);
  });

  test('the background task writes in the language the user chose', async () => {
    await remind();
    await writePreferences({ theme: 'system', language: 'fr' });
    await runInBackground();
    expect(bodies()[0]).toBe('Votre course est prévue à 13:30, au lieu de 13:00, après Dhuhr (13:10).');
  });

  test('each account has its own reminders, and none are pending while signed out', async () => {
    await remind();
    await endSession();
    await runInBackground();
    expect(pendingTimes()).toEqual([]);
    await startSession('another', 'token');
    await reschedule();
    expect(pendingTimes()).toEqual([]);
    await startSession(RUNNER, 'token');
    await reschedule();
    expect(pendingTimes()[0]).toBe('2027-04-10 13:30');
  });

  const [[releasedKey, released]] = Object.entries(fixture);

  test("opens the first release's stored settings whole, with their offsets at their place", async () => {
    rows.set(releasedKey, JSON.stringify(released));
    await reschedule();
    expect(pendingTimes().slice(0, 2)).toEqual(['2027-04-10 13:35', '2027-04-16 11:40']);
    const { offsetsMin, ...kept } = released.settings;
    expect(await readSaved(RUNNER)).toMatchObject({
      settings: { ...kept, mosques: [{ name: 'Birmingham', offsetsMin }] },
      exactAlarms: true,
    });
  });

  test('offsets that the first release stored with no place go to the first one chosen, and no further', async () => {
    rows.set(releasedKey, JSON.stringify({ settings: { ...released.settings, place: null } }));
    await changeSettings(RUNNER, { bufferMin: 10 });
    await changeSettings(RUNNER, { place: PARIS });
    await changeSettings(RUNNER, { place: MAKKAH });
    const { mosques } = (await readSaved(RUNNER)).settings;
    expect(mosques).toMatchObject([{ name: 'Paris', offsetsMin: released.settings.offsetsMin }]);
  });
});

describe('travel', () => {
  test('changing city leaves nothing of the old one pending', async () => {
    await remind();
    const atHome = pendingTimes();
    await remind({ place: MAKKAH });
    await remind({ place: BIRMINGHAM });
    expect(pendingTimes()).toEqual(atHome);
  });

  test('launching somewhere new reschedules, in the same zone or another', async () => {
    await remindByLocation();
    expect(pendingTimes()[0]).toBe('2027-04-10 13:30');
    flyTo({ ...BIRMINGHAM, lat: 52.63, lon: 1.3 });
    await topUp('quietly');
    expect(pendingTimes()[0]).toBe('2027-04-10 13:17');
    flyTo(PARIS);
    await topUp('quietly');
    expect(pendingTimes()[0]).toBe('2027-04-10 13:00');
  });

  test('after a flight with no fix, reminders wait for the app; if it finds none either, they say so', async () => {
    await remindByLocation();
    flyTo(PARIS);
    gps.fix = null;
    await runInBackground();
    expect(new Set(pendingTimes().map((time) => time.slice(11)))).toEqual(new Set(['09:30']));
    expect(bodies()[0]).toMatch(/^You have changed time zone/);

    const warned = jest.spyOn(console, 'warn').mockImplementation(() => {});
    AppState.currentState = 'background';
    await topUp('quietly');
    expect(bodies()[0]).toMatch(/^You have changed time zone/);
    AppState.currentState = 'active';
    await topUp('quietly');
    warned.mockRestore();
    expect([pendingTimes()[0], bodies()[0]]).toEqual([
      '2027-04-10 13:00',
      expect.stringContaining('Prayer-aware off'),
    ]);

    flyTo(PARIS);
    await runInBackground();
    expect(bodies()[0]).toBe('Your run is planned for 13:00.');
  });

  test('a chosen city beats the location and keeps its own clock', async () => {
    allowLocation();
    await remind();
    flyTo(MAKKAH);
    await topUp('quietly');
    expect(pendingTimes('Europe/London')[0]).toBe('2027-04-10 13:30');
    expect(bodies()[0]).toMatch(/^Your run is planned for 15:30 on this device. In Birmingham: 13:30,/);
  });

  test('a run gets the prayers of where it is, and none until they are set up', async () => {
    const status = (position) => readPrayerStatus(position, Date.parse('2027-04-10T19:32+01:00'));
    expect(await status(BIRMINGHAM)).toBeNull();
    await remind();
    expect(await status({ lat: 52.5, lon: -1.8 })).toMatchObject({
      placeName: 'Birmingham',
      next: { inMin: 25 },
    });
    expect(await status({ lat: 52.63, lon: 1.3 })).toMatchObject({
      placeName: 'Your location',
      next: { inMin: 13 },
    });
    flyTo(MAKKAH);
    expect(await status(null)).toBeNull();
  });

  test("in its own zone, a change to the phone's offset is noticed and followed", async () => {
    phone.zone = 'UTC';
    const offset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
    await remind({ place: null });
    const key = phoneClockKey(Date.now());
    offset.mockReturnValue(-60);
    await reschedule();
    expect(phoneClockKey(Date.now())).not.toBe(key);
    offset.mockRestore();
    expect(pendingTimes('UTC')[0]).toBe('2027-04-10 12:00');
  });
});
