import {
  BIRMINGHAM,
  EVERY_DAY,
  flyTo,
  MAKKAH,
  PARIS,
  pendingTimes,
  allowLocation,
  setClock,
} from '../../services/reminders/testing/phone';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { AppState, Linking, Platform } from 'react-native';
import { updateSaved } from '../../services/reminders/savedReminders';
import { endSession } from '../../services/session';
import { changePreferences } from '../../stores/preferencesStore';
import { launchApp, tap } from '../../testing/app';
import { moveApp } from '../../testing/appState';
import { signIn } from '../../testing/backend';
import { registered } from '../../testing/mocks/backgroundTask';
import { tray } from '../../testing/mocks/notifications';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'org.example.run' } } }));
// The real one's throttle would wait out every jump of these tests' clock.
jest.mock('@tanstack/query-async-storage-persister', () => ({
  createAsyncStoragePersister: () => ({ persistClient() {}, restoreClient() {}, removeClient() {} }),
}));
// Jest has no dynamic import.
jest.mock('../../services/reminders/cityList', () => ({
  loadCitySearch: async () =>
    require('@charity/rules/prayer/citySearch').createCitySearch(require('../../data/cities.json')),
}));

const IS_ANDROID = Platform.OS === 'android';
jest.spyOn(Platform, 'Version', 'get').mockReturnValue(IS_ANDROID ? 35 : '18.0');

async function launchWith(settings, path = 'reminders') {
  const { id } = await signIn();
  tray.allow();
  const chosen = { weekdays: EVERY_DAY, time: '13:00', place: BIRMINGHAM, method: 'MWL', ...settings };
  await updateSaved(id, (saved) => ({ settings: { ...saved.settings, ...chosen } }));
  launchApp(path);
  await waitFor(() => expect(tray.pending).toHaveLength(60));
}

async function pickTime(time) {
  await tap(/^Preferred time/);
  const picked = new Date(`2001-01-15T${time}:00Z`);
  if (IS_ANDROID)
    return act(() => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, picked));
  fireEvent(screen.getByTestId('time-picker'), 'valueChange', {}, picked);
  await tap('Save');
}

const firstPendingIs = (time) => waitFor(() => expect(pendingTimes()[0]).toBe(time));
const returnToApp = () => act(() => moveApp('active'));

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('a far city names its zone, and the screen says why Isha is later in Ramadan', async () => {
  setClock('2027-02-20T08:00Z');
  await launchWith({ place: MAKKAH });
  await tap('Usual here: use Umm al-Qura');
  expect(await screen.findByText(/sets Isha 120 minutes after Maghrib/)).toBeOnTheScreen();
  expect(screen.getByTestId('time-isha')).toHaveTextContent('Isha20:21');
  expect(screen.getByText('Mecca · Asia/Riyadh')).toBeOnTheScreen();
  expect(screen.getByText('On Mecca time')).toBeOnTheScreen();
});

test('check 6: a 13:00 reminder in Birmingham reaches expo-notifications as 13:30', async () => {
  await signIn();
  const requests = jest.spyOn(globalThis, 'fetch');
  launchApp('reminders');
  expect(await screen.findByText('Prayer-aware off')).toBeOnTheScreen();
  await tap('Choose a city');
  fireEvent.changeText(await screen.findByLabelText('City'), 'birmingham');
  await tap('Birmingham, West Midlands, England, United Kingdom');
  await tap(/United Kingdom \(Moonsighting Committee\)/);
  await tap(/Muslim World League/, 'radio');
  await pickTime('13:00');
  await tap('Saturday', 'checkbox');

  await firstPendingIs('2027-04-10 13:30');
  expect(tray.pending[0].trigger).toEqual({
    type: 'date',
    date: new Date('2027-04-10T12:30:00Z'),
    channelId: tray.channel.id,
  });
  expect(screen.getByTestId('time-dhuhr')).toHaveTextContent('Dhuhr13:10');
  expect(screen.getByTestId('coming-reminder')).toHaveTextContent(
    /13:30, moved from 13:00 for Dhuhr \(13:10\)/,
  );
  expect(registered).toContain('top-up-reminders');
  expect(JSON.stringify(requests.mock.calls)).not.toMatch(/Birmingham|52\.48/);
  requests.mockRestore();
});

test('Android is led to exact alarms, and warned until it has them', async () => {
  await signIn();
  launchApp('reminders');
  await tap('Monday', 'checkbox');
  await firstPendingIs('2027-04-12 18:00');
  if (!IS_ANDROID) return expect(screen.queryByText(/exact alarms/i)).toBeNull();

  await screen.findByText('One more step for on-time reminders');
  await tap('Not now');
  jest
    .mocked(startActivityAsync)
    .mockResolvedValueOnce({ resultCode: 0 })
    .mockResolvedValueOnce({ resultCode: -1 });
  await tap('Allow exact alarms');
  expect(screen.getByText('Reminders may come late')).toBeOnTheScreen();
  tray.pending = [];
  await tap('Allow exact alarms');
  await waitFor(() => expect(screen.queryByText('Reminders may come late')).toBeNull());
  expect(startActivityAsync).toHaveBeenLastCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:org.example.run',
  });
  await firstPendingIs('2027-04-12 18:00');
});

test('a denied permission is shown, and a later grant takes effect on return', async () => {
  await signIn();
  tray.refuse();
  jest.mocked(Linking.openSettings).mockResolvedValue();
  launchApp('reminders');
  await tap('Monday', 'checkbox');
  await tap('Open settings');
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(tray.pending).toEqual([]);
  tray.allow();
  await returnToApp();
  await firstPendingIs('2027-04-12 18:00');
  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
});

test('launch rebuilds a lost schedule; a language rewrites it; signing out cancels it', async () => {
  await launchWith({}, '');
  expect(await screen.findByTestId('next-reminder')).toHaveTextContent(
    /Today13:30, moved from 13:00 for Dhuhr \(13:10\)/,
  );
  await act(() => changePreferences({ language: 'fr' }));
  await waitFor(() => expect(tray.pending[59]?.content.title).toBe('Rappel de course'));
  await act(() => changePreferences({ language: 'en' }));
  await act(endSession);
  await waitFor(() => expect([tray.pending, [...registered]]).toEqual([[], []]));
});

test('returning to the app after a flight follows the new place', async () => {
  allowLocation();
  await launchWith({ place: null });
  await firstPendingIs('2027-04-10 13:30');
  flyTo(PARIS);
  await returnToApp();
  expect(await screen.findByText('My location · Europe/Paris')).toBeOnTheScreen();
  await firstPendingIs('2027-04-10 13:00');
});

test('the angles are shown, and Hanafi Asr and offsets are folded away and labelled', async () => {
  await launchWith({});
  expect(await screen.findByText(/Fajr 18°, Isha 17°/)).toBeOnTheScreen();
  expect(screen.queryByText('Hanafi Asr')).toBeNull();
  await tap(/More options/);
  await tap('Hanafi Asr', 'switch');
  await waitFor(() => expect(screen.getByTestId('time-asr')).toHaveTextContent('Asr17:49'));
  fireEvent.changeText(screen.getByLabelText('Dhuhr offset, in minutes'), '+5');
  await firstPendingIs('2027-04-10 13:35');
  fireEvent(screen.getByLabelText('Dhuhr offset, in minutes'), 'blur');
  fireEvent.changeText(screen.getByLabelText('Dhuhr offset, in minutes'), '9');
  await firstPendingIs('2027-04-10 13:39');
  fireEvent.changeText(screen.getByLabelText('Dhuhr offset, in minutes'), '900');
  await firstPendingIs('2027-04-10 13:35');
  expect(screen.getByText('Enter a whole number from -120 to 120.')).toBeOnTheScreen();
  expect(screen.getByTestId('time-dhuhr')).toHaveTextContent('Dhuhr13:15');
});

test("a day typed from a mosque's table moves the notifications, and a new season asks for another", async () => {
  await launchWith({});
  await tap(/Match my mosque/);
  const typed = { Fajr: '4h45', Dhuhr: '1:15', Asr: '5.50', Maghrib: '٨:٠٠', Isha: '7:15' };
  for (const [label, text] of Object.entries(typed))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  await tap('Use these times');
  expect(screen.getByText('Is 19:15 right? Isha comes after Maghrib (20:00).')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Isha'), '9:15');
  await tap('Use these times');
  await firstPendingIs('2027-04-10 13:35');
  await tap('Done');

  setClock('2027-06-10T08:00+01:00');
  await returnToApp();
  await screen.findByText('The season has changed');
  await tap('Not now');
  await waitFor(() => expect(screen.queryByText('The season has changed')).toBeNull());
});

test('Home asks once how to plan Ramadan, and the notifications follow the answer', async () => {
  setClock('2027-02-02T08:00Z');
  await launchWith({ time: '18:00', weekdays: [1] }, '');
  await tap('First at 16:02, last at 16:54', 'radio');
  expect(screen.getByRole('radio', { name: 'Before iftar' })).toBeChecked();
  await tap('Use this plan');
  await firstPendingIs('2027-02-08 16:02');
  await waitFor(() => expect(screen.queryByTestId('ramadan-question')).toBeNull());
});

test('a tap opens Record, from a cold start too, and Record says when a prayer is near', async () => {
  setClock('2027-04-10T19:32+01:00');
  allowLocation();
  tray.tap();
  await launchWith({}, '');
  expect(await screen.findByText('Maghrib in 25 min')).toBeOnTheScreen();
  expect(tray.lastTap).toBeNull();
  screen.unmount();
  launchApp();
  await screen.findByTestId('next-reminder');
  expect(screen.queryByText(/^Maghrib in/)).toBeNull();
  act(() => tray.tap());
  expect(await screen.findByText(/^Maghrib in/)).toBeOnTheScreen();
});
