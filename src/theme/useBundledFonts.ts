// Each weight is imported by its subpath; the package root would bundle all of them.
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_700Bold } from '@expo-google-fonts/literata/700Bold';
import { Literata_700Bold_Italic } from '@expo-google-fonts/literata/700Bold_Italic';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { Onest_800ExtraBold } from '@expo-google-fonts/onest/800ExtraBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

/** Returns true once loading has ended. After a load error the system font is used. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Onest_400Regular,
    Onest_500Medium,
    Onest_600SemiBold,
    Onest_700Bold,
    Onest_800ExtraBold,
    Literata_400Regular,
    Literata_400Regular_Italic,
    Literata_700Bold,
    Literata_700Bold_Italic,
    ...Feather.font,
  });
  return isLoaded || error !== null;
}
