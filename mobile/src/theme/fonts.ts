import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import { fontFamily } from './tokens';

export const FONT_FILES = {
  [fontFamily(400)]: Inter_400Regular,
  [fontFamily(600)]: Inter_600SemiBold,
  [fontFamily(700)]: Inter_700Bold,
  [fontFamily(800)]: Inter_800ExtraBold,
  [fontFamily(900)]: Inter_900Black,
};
