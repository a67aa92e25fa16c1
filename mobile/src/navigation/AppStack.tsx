import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { HousePickerScreen } from '../screens/account/HousePickerScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { ActivityScreen } from '../screens/activities/ActivityScreen';
import { FinishScreen } from '../screens/activities/FinishScreen';
import { HistoryScreen } from '../screens/activities/HistoryScreen';
import { HowPointsWorkScreen } from '../screens/activities/HowPointsWorkScreen';
import { MyPointsScreen } from '../screens/activities/MyPointsScreen';
import { ProgressScreen } from '../screens/activities/ProgressScreen';
import { StoryScreen } from '../screens/activities/StoryScreen';
import { TrimScreen } from '../screens/activities/TrimScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { ProgramScreen } from '../screens/programs/ProgramScreen';
import { ProgramsScreen } from '../screens/programs/ProgramsScreen';
import { RecordScreen } from '../screens/recording/RecordScreen';
import { CityPickerScreen } from '../screens/reminders/CityPickerScreen';
import { MatchMosqueScreen } from '../screens/reminders/MatchMosqueScreen';
import { PrayerMethodScreen } from '../screens/reminders/PrayerMethodScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { WeekTimesScreen } from '../screens/reminders/WeekTimesScreen';
import { FriendsScreen } from '../screens/social/FriendsScreen';
import { DonationMonthScreen } from '../screens/transparency/DonationMonthScreen';
import { DonationStoryScreen } from '../screens/transparency/DonationStoryScreen';
import { ProofScreen } from '../screens/transparency/ProofScreen';
import { TransparencyScreen } from '../screens/transparency/TransparencyScreen';
import type { StackParams } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export type Standing = 'guest' | 'newcomer' | 'member';

export function AppStack({ standing }: { standing: Standing }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
      {standing === 'guest' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {standing === 'newcomer' && <Stack.Screen name="FirstHouse" component={HousePickerScreen} />}
      {standing === 'member' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Record" component={RecordScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Finish" component={FinishScreen} />
          <Stack.Screen name="Trim" component={TrimScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Activity" component={ActivityScreen} />
          <Stack.Screen name="Story" component={StoryScreen} />
          <Stack.Screen name="MyPoints" component={MyPointsScreen} />
          <Stack.Screen name="HowPointsWork" component={HowPointsWorkScreen} />
          <Stack.Screen name="Progress" component={ProgressScreen} />
          <Stack.Screen name="ChangeHouse" component={HousePickerScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Friends" component={FriendsScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="CityPicker" component={CityPickerScreen} />
          <Stack.Screen name="MatchMosque" component={MatchMosqueScreen} />
          <Stack.Screen name="WeekTimes" component={WeekTimesScreen} />
          <Stack.Screen name="PrayerMethod" component={PrayerMethodScreen} />
          <Stack.Screen name="Plans" component={PlansScreen} />
          <Stack.Screen name="Programs" component={ProgramsScreen} />
          <Stack.Screen name="Program" component={ProgramScreen} />
          <Stack.Screen name="DonationStory" component={DonationStoryScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="Transparency" component={TransparencyScreen} />
      <Stack.Screen name="DonationMonth" component={DonationMonthScreen} />
      <Stack.Screen name="Proof" component={ProofScreen} />
    </Stack.Navigator>
  );
}
