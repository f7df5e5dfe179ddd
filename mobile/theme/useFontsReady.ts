import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FACES = { NotoSans_400Regular, NotoSans_600SemiBold, Poppins_600SemiBold, ...Ionicons.font };

/** A phone reads its fonts from disk before it lays out text. A browser swaps them in later. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FACES);
  return loaded || error !== null || Platform.OS === 'web';
}
