import Constants from 'expo-constants';
import { ActivityAction, ResultCode, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

const ANDROID_12 = 31;

/** Without this permission Android may deliver a reminder an hour late, which could be inside a prayer. */
export const needsExactAlarms = () => Platform.OS === 'android' && Platform.Version >= ANDROID_12;

/** Opens the app's "Alarms & reminders" switch. Expo cannot read it, but that screen answers with its state. */
export async function requestExactAlarms(): Promise<boolean> {
  const { resultCode } = await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
  return resultCode === ResultCode.Success;
}
