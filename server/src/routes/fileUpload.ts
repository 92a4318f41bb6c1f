import multipart from "@fastify/multipart";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { fileRoutes, UPLOAD_FIELD_NAME } from "@foyer/contract/files";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { uploadFile } from "../controllers/files/upload.ts";
import { registerRoute } from "./registerRoute.ts";

/** The part of Content-Length that boundaries, part headers and text fields may take. */
const MAX_MULTIPART_OVERHEAD = 64 * 1024;
/** The controller limits the file's size, which depends on its format. */
const MULTIPART_LIMITS = { fileSize: Infinity, files: 1, fields: 10, fieldSize: 1024 };

async function* readFileChunks(request: FastifyRequest): AsyncGenerator<Buffer> {
  try {
    const part = request.isMultipart() ? await request.file() : undefined;
    if (part?.fieldname !== UPLOAD_FIELD_NAME) throw new ApiError("file_missing");
    yield* part.file;
  } catch (error) {
    // The parser's errors for a truncated or malformed body carry no status.
    throw error instanceof ApiError ? error : new ApiError("malformed_request");
  }
}

export async function registerFileUploadRoute(app: FastifyInstance): Promise<void> {
  await app.register(multipart, { limits: MULTIPART_LIMITS });
  registerRoute(app, fileRoutes.upload, async ({ context, user, request }) => {
    const minimumSize = Number(request.headers["content-length"] ?? 0) - MAX_MULTIPART_OVERHEAD;
    try {
      return await uploadFile(context, user, { chunks: readFileChunks(request), minimumSize });
    } finally {
      // Discards the rest of a refused body: many clients read no response until they have sent it.
      request.raw.unpipe().resume();
    }
  });
}
