import { useState } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import QrCodeSvg from "react-native-qrcode-svg";

const QUIET_ZONE_MODULE_COUNT = 4;
/** A 32-character token needs at least QR version 2, which is 25 modules wide. */
const MIN_MODULE_COUNT = 25;

interface QrCodeProps {
  value: string;
  label: string;
  maxSize?: number;
}

/** Black on white in both themes, as wide as its parent up to `maxSize`. */
export function QrCode({ value, label, maxSize = 320 }: QrCodeProps): ReactElement {
  const [size, setSize] = useState(maxSize);
  // Yoga applies an aspect ratio before `maxWidth`, so the limit is on a view of its own.
  return (
    <View className="w-full self-center" style={{ maxWidth: maxSize }}>
      <View
        accessible
        role="img"
        aria-label={label}
        testID="qr-code"
        accessibilityIgnoresInvertColors
        className="aspect-square w-full items-center justify-center overflow-hidden rounded-card bg-white"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.width || maxSize)}
      >
        <View className="absolute">
          <QrCodeSvg
            value={value}
            size={size}
            quietZone={(size * QUIET_ZONE_MODULE_COUNT) / MIN_MODULE_COUNT}
          />
        </View>
      </View>
    </View>
  );
}
