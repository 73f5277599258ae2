import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import Feather from '@expo/vector-icons/Feather';

export const BUNDLED_FONTS = {
  Devanagari: NotoSansDevanagari_400Regular,
  DevanagariSemiBold: NotoSansDevanagari_600SemiBold,
  ...Feather.font,
};
