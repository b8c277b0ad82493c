import Ionicons from '@expo/vector-icons/Ionicons';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import segmentFont from 'dseg/fonts/DSEG7-Classic/DSEG7Classic-Bold.ttf';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './theme';

export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILIES.title]: Fraunces_600SemiBold,
  [FONT_FAMILIES.body]: Inter_400Regular,
  [FONT_FAMILIES.bodySemibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bodyBold]: Inter_700Bold,
  [FONT_FAMILIES.data]: JetBrainsMono_500Medium,
  [FONT_FAMILIES.dataBold]: JetBrainsMono_700Bold,
  [FONT_FAMILIES.segment]: segmentFont,
  ...Ionicons.font,
};
