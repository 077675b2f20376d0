import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansSinhala_400Regular } from '@expo-google-fonts/noto-sans-sinhala/400Regular';
import { NotoSansSinhala_600SemiBold } from '@expo-google-fonts/noto-sans-sinhala/600SemiBold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';

import { FACES } from './typography';

export const FONT_FILES = {
  [FACES.latin.regular]: Inter_400Regular,
  [FACES.latin.semibold]: Inter_600SemiBold,
  [FACES.latin.bold]: Inter_700Bold,
  [FACES.sinhala.regular]: NotoSansSinhala_400Regular,
  [FACES.sinhala.semibold]: NotoSansSinhala_600SemiBold,
  [FACES.tamil.regular]: NotoSansTamil_400Regular,
  [FACES.tamil.semibold]: NotoSansTamil_600SemiBold,
};
