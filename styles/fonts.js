import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_700Bold } from '@expo-google-fonts/rubik/700Bold';

import { IconSet } from './icons';
import { FONTS } from './tokens';

export const FONT_SOURCES = {
  [FONTS.regular]: Rubik_400Regular,
  [FONTS.medium]: Rubik_500Medium,
  [FONTS.bold]: Rubik_700Bold,
  ...IconSet.font,
};
