import { submitScan, useScanSession } from "@foyer/client/src/services/scanSession";
import { useMutation } from "@tanstack/react-query";
import type { ChangeEvent, ReactElement } from "react";
import { decodeQrCode } from "../barcodeDetector";

async function scanPicture(picture: Blob): Promise<void> {
  const token = await decodeQrCode(picture);
  if (token === undefined) throw new Error("No QR code was found in this picture.");
  await submitScan({ token });
}

export function ScanPictureSection(): ReactElement {
  const isScannerOpen = useScanSession((session) => session.eventId !== undefined);
  const { mutate, error } = useMutation({ mutationFn: scanPicture, networkMode: "always" });

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const picture = target.files?.[0];
    if (picture) mutate(picture);
    // Without this, choosing the same file again fires no change event.
    target.value = "";
  }

  return (
    <section>
      <h2>Scan without a camera</h2>
      <p>
        Take a screenshot of a QR code, open the Scanner as staff, then choose the screenshot here.
      </p>
      <input
        type="file"
        accept="image/*"
        aria-label="Picture of a QR code"
        disabled={!isScannerOpen}
        onChange={handleChange}
      />
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
