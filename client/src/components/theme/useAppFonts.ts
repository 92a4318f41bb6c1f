import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useFonts } from "expo-font";
import { FONT_FAMILIES } from "./tokens";

/** Returns whether the app may draw. After a load error it draws with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, loadError] = useFonts({
    [FONT_FAMILIES.regular]: Inter_400Regular,
    [FONT_FAMILIES.italic]: Inter_400Regular_Italic,
    [FONT_FAMILIES.medium]: Inter_500Medium,
    [FONT_FAMILIES.semibold]: Inter_600SemiBold,
    [FONT_FAMILIES.bold]: Inter_700Bold,
    ...MaterialIcons.font,
  });
  return isLoaded || loadError !== null;
}
