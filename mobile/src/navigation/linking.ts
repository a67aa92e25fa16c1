import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams } from '../types/navigation';

/** The web build's addresses under /app, and the phone's under charityrun://. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['charityrun://'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    screens: {
      Welcome: 'welcome',
      FirstHouse: 'welcome/house',
      Tabs: { screens: { Home: '', Leaderboards: 'leaderboards', Feed: 'feed', Profile: 'profile' } },
      Record: 'record',
      Finish: 'finish',
      Trim: 'finish/trim',
      History: 'history',
      Activity: 'activities/:id',
      Story: 'activities/:id/story',
      MyPoints: 'points',
      HowPointsWork: 'points/how',
      Progress: 'progress',
      ChangeHouse: 'profile/house',
      EditProfile: 'profile/edit',
      Friends: 'friends',
      Reminders: 'reminders',
      CityPicker: 'reminders/city',
      MatchMosque: 'reminders/mosque',
      WeekTimes: 'reminders/week',
      PrayerMethod: 'reminders/method',
      Plans: 'plans',
      Programs: 'programs',
      Program: 'programs/:id',
      Transparency: 'transparency',
      DonationMonth: 'transparency/:month',
      DonationStory: 'transparency/:month/story',
      Proof: 'transparency/:month/proofs/:sha256',
    },
  },
};
