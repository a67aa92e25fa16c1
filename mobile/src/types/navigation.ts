import type { BoardScope } from '@charity/rules/contract/leaderboards';
import type { Training } from '@charity/rules/cues/training';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Leaderboards: { scope?: BoardScope } | undefined;
  Feed: undefined;
  Profile: undefined;
};

export type StackParams = {
  Welcome: undefined;
  FirstHouse: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Record: Training | undefined;
  Finish: undefined;
  Trim: undefined;
  History: undefined;
  Activity: { id: string };
  /** The id of a saved activity, or of the finished recording. */
  Story: { id: string };
  MyPoints: undefined;
  HowPointsWork: undefined;
  Progress: undefined;
  ChangeHouse: undefined;
  EditProfile: undefined;
  Friends: undefined;
  Reminders: undefined;
  CityPicker: undefined;
  MatchMosque: undefined;
  WeekTimes: undefined;
  PrayerMethod: undefined;
  Plans: undefined;
  Programs: undefined;
  Program: { id: string };
  Transparency: undefined;
  DonationMonth: { month: string };
  DonationStory: { month: string };
  Proof: { month: string; sha256: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merged with the library's own.
    interface RootParamList extends StackParams {}
  }
}
