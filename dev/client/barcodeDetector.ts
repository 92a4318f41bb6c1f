import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill";
import { Asset } from "expo-asset";
import readerModule from "zxing-wasm/reader/zxing_reader.wasm";

/** Gives expo-camera a decoder served with the app. Its default one loads from a CDN. */
export function installBarcodeDetector(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerModule).uri } });
  Object.assign(globalThis, { BarcodeDetector });
}

export async function decodeQrCode(picture: Blob): Promise<string | undefined> {
  const [barcode] = await new BarcodeDetector({ formats: ["qr_code"] }).detect(picture);
  return barcode?.rawValue;
}
