import { mediaItemRoutes } from "@foyer/contract/mediaItems";
import type { FastifyInstance } from "fastify";
import { getMediaItem, listMediaItems } from "../controllers/media/readItems.ts";
import {
  createMediaItem,
  deleteMediaItem,
  updateMediaItem,
} from "../controllers/media/writeItems.ts";
import { registerFileDownloadRoute } from "./fileDownload.ts";
import { registerFileUploadRoute } from "./fileUpload.ts";
import { registerRoute } from "./registerRoute.ts";

export async function registerMediaRoutes(app: FastifyInstance): Promise<void> {
  // Its own scope keeps the multipart parser and its hooks off the other routes.
  await app.register(registerFileUploadRoute);
  registerFileDownloadRoute(app);

  registerRoute(app, mediaItemRoutes.list, ({ context, user, query }) =>
    listMediaItems(context, user, query),
  );
  registerRoute(app, mediaItemRoutes.get, ({ context, user, params }) =>
    getMediaItem(context, user, params.id),
  );
  registerRoute(app, mediaItemRoutes.create, ({ context, user, body }) =>
    createMediaItem(context, user, body),
  );
  registerRoute(app, mediaItemRoutes.update, ({ context, user, params, body }) =>
    updateMediaItem(context, user, params.id, body),
  );
  registerRoute(app, mediaItemRoutes.delete, ({ context, params }) =>
    deleteMediaItem(context, params.id),
  );
}
