import { NotoSansSinhala_400Regular } from '@expo-google-fonts/noto-sans-sinhala/400Regular';
import { NotoSansSinhala_600SemiBold } from '@expo-google-fonts/noto-sans-sinhala/600SemiBold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';

import { FACES } from './typography';

export const FONT_FILES = {
  [FACES.latin.regular]: require('../../assets/fonts/Inter_400Regular.ttf'),
  [FACES.latin.semibold]: require('../../assets/fonts/Inter_600SemiBold.ttf'),
  [FACES.latin.bold]: require('../../assets/fonts/Inter_700Bold.ttf'),
  [FACES.sinhala.regular]: NotoSansSinhala_400Regular,
  [FACES.sinhala.semibold]: NotoSansSinhala_600SemiBold,
  [FACES.tamil.regular]: NotoSansTamil_400Regular,
  [FACES.tamil.semibold]: NotoSansTamil_600SemiBold,
};
