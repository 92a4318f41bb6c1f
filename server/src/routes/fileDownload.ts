import type { IncomingMessage } from "node:http";
import path from "node:path";
import send from "@fastify/send";
import type { SendResult } from "@fastify/send";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { fileRoutes } from "@foyer/contract/files";
import type { FastifyInstance } from "fastify";
import { authorizeDownload } from "../controllers/files/download.ts";
import { FILE_FORMATS, IMAGE_FORMATS } from "../controllers/files/formats.ts";
import type { FileFormat } from "../controllers/files/formats.ts";
import { registerRoute } from "./registerRoute.ts";

const READ_BUFFER_SIZE = 256 * 1024;
const SUFFIX_RANGE_PATTERN = /^bytes=-[1-9]\d*$/;

async function sendFile(
  request: IncomingMessage,
  directory: string,
  name: string,
): Promise<SendResult> {
  const result = await send(request, name, {
    root: directory,
    extensions: IMAGE_FORMATS,
    highWaterMark: READ_BUFFER_SIZE,
    cacheControl: false,
    contentType: false,
  });
  if (result.statusCode !== 416 || !SUFFIX_RANGE_PATTERN.test(request.headers.range ?? ""))
    return result;
  // @fastify/send refuses a suffix longer than the file, which in HTTP means the whole file.
  request.headers.range = "bytes=0-";
  return sendFile(request, directory, name);
}

function toDownloadError(statusCode: number, cause: Error): Error {
  if (statusCode === 404) return new ApiError("not_found");
  if (statusCode === 412) return new ApiError("precondition_failed");
  return statusCode === 416 ? new ApiError("range_not_satisfiable") : cause;
}

export function registerFileDownloadRoute(app: FastifyInstance): void {
  registerRoute(app, fileRoutes.download, async ({ context, params, query, request, reply }) => {
    const { directory, maxAgeSeconds } = authorizeDownload(context, params, query);
    const result = await sendFile(request.raw, directory, params.name);
    if (result.type === "error") {
      if (result.statusCode === 416) reply.header("content-range", result.headers["Content-Range"]);
      throw toDownloadError(result.statusCode, result.metadata.error);
    }
    const format = path.extname(result.metadata.path).slice(1) as FileFormat;
    reply
      .status(result.statusCode)
      .headers(result.headers)
      .header("cache-control", `private, max-age=${maxAgeSeconds}, immutable`)
      .type(FILE_FORMATS[format].contentType);
    return result.stream;
  });
}
