import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

/** For `useFonts`. Weights are imported one by one, as the package's index bundles all eighteen. */
export const fontAssets = {
  Poppins_400Regular,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...MaterialIcons.font,
};
