import { CameraView } from "expo-camera";
import type { BarcodeSettings } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

interface QrCameraProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a code. */
  onDetect: (text: string) => void;
  onError: () => void;
}

export function QrCamera({ isTorchOn, onDetect, onError }: QrCameraProps): ReactElement {
  return (
    <View className="flex-1 overflow-hidden bg-black">
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={({ data }) => onDetect(data)}
        onMountError={onError}
      />
      <View className="absolute inset-0 items-center justify-center">
        <View className="aspect-square h-[62%] max-h-64 rounded-[28px] border-4 border-white" />
      </View>
    </View>
  );
}
