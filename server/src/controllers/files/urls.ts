import type { AppContext } from "../../context.ts";

export type ImageVariant = "thumbnail" | "full";

export function signImageUrl(context: AppContext, fileId: string, variant: ImageVariant): string {
  return `${context.config.PUBLIC_URL}/files/${fileId}/${variant}`;
}
