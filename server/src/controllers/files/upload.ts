import { randomUUID } from "node:crypto";
import { ApiError } from "@foyer/contract/errors/ApiError";
import type { UploadedFile } from "@foyer/contract/files";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import { files } from "../../models/files.ts";
import type { StagedFile } from "../../workers/inspection.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { DETECTION_SAMPLE_SIZE, detectFormat } from "./detectFormat.ts";
import { FILE_FORMATS, IMAGE_VARIANT_NAMES } from "./formats.ts";
import { assertFileSize, assertKindAllowed, authorizeUpload } from "./uploadLimits.ts";
import { signFileUrl, signImageUrl } from "./urls.ts";

const INSPECTION_TASKS = {
  image: "inspectImage",
  audio: "inspectAudio",
  pdf: "inspectPdf",
} as const;
const DISK_FULL_ERROR_CODES = ["ENOSPC", "EDQUOT"];

export interface UploadSource {
  chunks: AsyncIterableIterator<Buffer>;
  /** A lower bound of the size, known before any chunk is read. */
  minimumSize: number;
}

async function readSample(chunks: AsyncIterator<Buffer>): Promise<Buffer> {
  let sample = Buffer.alloc(0);
  while (sample.length < DETECTION_SAMPLE_SIZE) {
    const next = await chunks.next();
    if (next.done) break;
    sample = Buffer.concat([sample, next.value]);
  }
  return sample;
}

/** Streams `source` to staging. A refusal comes as soon as its reason is known. */
async function receiveFile(
  { fileStore }: AppContext,
  user: AuthenticatedUser,
  fileId: string,
  source: UploadSource,
): Promise<StagedFile> {
  const sample = await readSample(source.chunks);
  const format = await detectFormat(sample);
  const { kind, fileName } = FILE_FORMATS[format];
  assertKindAllowed(user, kind);
  assertFileSize(kind, Math.max(source.minimumSize, sample.length));

  let size = sample.length;
  async function* readWithinLimit(): AsyncGenerator<Buffer> {
    yield sample;
    for await (const chunk of source.chunks) {
      size += chunk.length;
      assertFileSize(kind, size);
      yield chunk;
    }
  }
  const filePath = await fileStore.stageFile(fileId, fileName, readWithinLimit());
  return { filePath, format, size };
}

async function storeFile(
  context: AppContext,
  user: AuthenticatedUser,
  id: string,
  stagedFile: StagedFile,
): Promise<UploadedFile> {
  const { fileStore, workerPool, database, clock } = context;
  const { format } = stagedFile;
  const { kind, contentType } = FILE_FORMATS[format];
  const { image, title, ...measures } = await workerPool.runTask(
    INSPECTION_TASKS[kind],
    stagedFile,
  );
  if (image) {
    // For an image, this replaces the original and the metadata in it.
    await fileStore.stageFile(id, FILE_FORMATS[image.format].fileName, [image.full]);
    await fileStore.stageFile(id, IMAGE_VARIANT_NAMES.thumbnail, [image.thumbnail]);
  }
  const size = image && kind === "image" ? image.full.length : stagedFile.size;
  const row = { ...measures, id, kind, format, size, hasImage: image !== undefined };

  await runTransaction(database, async (transaction) => {
    await transaction.insert(files).values({ ...row, uploadedBy: user.id, createdAt: clock.now() });
    await fileStore.commitFiles(id);
  });
  return {
    ...row,
    title,
    contentType,
    url: signFileUrl(context, id, format),
    thumbnailUrl: image ? signImageUrl(context, id, "thumbnail") : null,
  };
}

export async function uploadFile(
  context: AppContext,
  user: AuthenticatedUser,
  source: UploadSource,
): Promise<UploadedFile> {
  await authorizeUpload(context, user, source.minimumSize);
  const fileId = randomUUID();
  try {
    return await storeFile(context, user, fileId, await receiveFile(context, user, fileId, source));
  } catch (error) {
    await context.fileStore.deleteFiles(fileId);
    const { code = "" } = error as NodeJS.ErrnoException;
    throw DISK_FULL_ERROR_CODES.includes(code) ? new ApiError("storage_full") : error;
  }
}
