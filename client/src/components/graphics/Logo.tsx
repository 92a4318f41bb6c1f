import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../theme/useTheme";

/** The paths of assets/logo.svg. */
const ARCHWAY_PATH = "M0 32a32 32 0 0 1 64 0v22a10 10 0 0 1-10 10H10A10 10 0 0 1 0 54z";
const LETTER_PATH = "M23 20h19.5v5.5H29.2v6.3h12v5.4h-12V48H23z";

export function Logo({ size = 64 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Foyer">
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d={ARCHWAY_PATH} fill={colors.accent} />
        <Path d={LETTER_PATH} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}
