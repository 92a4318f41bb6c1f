import { ApiError } from "@foyer/contract/errors/ApiError";
import { parseFile, selectCover } from "music-metadata";
import type { IFormat, IPicture } from "music-metadata";
import type { FileInspection, ImageVariants, StagedFile } from "./inspection.ts";
import { measureMp3Duration } from "./mp3Frames.ts";
import { completeWavHeader } from "./wavHeader.ts";

/** Chapter pictures are stored as a video track. */
const STILL_IMAGE_CODEC_PATTERN = /jpeg|png/i;
const ENCRYPTED_CODEC_PATTERN = /drms|enca|aavd/;
const M4A_CODEC_PATTERN = /AAC|ALAC/;
/** 65534 is WAVE_FORMAT_EXTENSIBLE, which editors write for 24-bit PCM. */
const WAV_CODEC_PATTERN = /^(PCM|IEEE_FLOAT|ALAW|MULAW|DVI_ADPCM)$|65534/;

function assertPlayableM4a(format: IFormat, fileSize: number): void {
  const { trackInfo, hasVideo, bitrate = 0, duration = 0 } = format;
  // `format.codec` omits the codecs that music-metadata does not know.
  const codec = trackInfo.map((track) => track.codecName).join();
  if (hasVideo && !STILL_IMAGE_CODEC_PATTERN.test(codec)) throw new ApiError("file_is_video");
  const declaredAudioSize = (bitrate * duration) / 8;
  if (!codec || declaredAudioSize > fileSize) throw new ApiError("file_damaged");
  if (ENCRYPTED_CODEC_PATTERN.test(codec)) throw new ApiError("file_encrypted");
  if (!M4A_CODEC_PATTERN.test(codec)) throw new ApiError("audio_codec_unsupported");
}

function assertPlayableWav({ codec }: IFormat): void {
  if (!codec) throw new ApiError("file_damaged");
  if (!WAV_CODEC_PATTERN.test(codec)) throw new ApiError("audio_codec_unsupported");
}

/** Unreadable artwork is no reason to refuse the audio. */
async function encodeArtwork(pictures?: IPicture[]): Promise<ImageVariants | undefined> {
  const picture = selectCover(pictures);
  if (!picture?.data.length) return undefined;
  const { encodeImageVariants, openImage } = await import("./image.ts");
  return encodeImageVariants(openImage(picture.data), "jpg").catch(() => undefined);
}

export async function inspectAudio({
  filePath,
  format,
  size,
}: StagedFile): Promise<FileInspection> {
  if (format === "wav") await completeWavHeader(filePath, size);
  // The parser is chosen by the extension of `filePath`, which was derived from the bytes.
  const metadata = await parseFile(filePath).catch(() => {
    throw new ApiError("file_damaged");
  });
  if (format === "m4a") assertPlayableM4a(metadata.format, size);
  if (format === "wav") assertPlayableWav(metadata.format);

  const duration = format === "mp3" ? await measureMp3Duration(filePath) : metadata.format.duration;
  // No codec takes less than a byte per second, so a longer duration comes from a corrupt header.
  if (!duration || duration > size) {
    throw new ApiError("file_damaged");
  }
  return {
    durationSec: Math.max(1, Math.round(duration)),
    title: metadata.common.title?.trim() || undefined,
    image: await encodeArtwork(metadata.common.picture),
  };
}
