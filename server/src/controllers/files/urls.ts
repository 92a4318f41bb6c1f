import { secondsInDay } from "date-fns/constants";
import { getUnixTime } from "date-fns/getUnixTime";
import type { AppContext } from "../../context.ts";
import { signUrl } from "../signedUrls.ts";
import { FILE_FORMATS, IMAGE_VARIANT_NAMES } from "./formats.ts";
import type { FileFormat } from "./formats.ts";

const URL_TTL_DAYS = 3;

export type ImageVariant = keyof typeof IMAGE_VARIANT_NAMES;

export function buildFilePath(fileId: string, name: string): string {
  return `/files/${fileId}/${name}`;
}

/** The TTL counts from the start of the UTC day, so a URL stays the same, and cached, all day. */
export function signFilePath(context: AppContext, path: string): string {
  const dayIndex = Math.floor(getUnixTime(context.clock.now()) / secondsInDay);
  return signUrl(context, path, (dayIndex + URL_TTL_DAYS) * secondsInDay);
}

export function signImageUrl(context: AppContext, fileId: string, variant: ImageVariant): string {
  return signFilePath(context, buildFilePath(fileId, IMAGE_VARIANT_NAMES[variant]));
}

export function signFileUrl(context: AppContext, fileId: string, format: FileFormat): string {
  return signFilePath(context, buildFilePath(fileId, FILE_FORMATS[format].fileName));
}
