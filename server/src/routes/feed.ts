import { postRoutes } from "@foyer/contract/posts";
import { reportRoutes } from "@foyer/contract/reports";
import type { FastifyInstance } from "fastify";
import { getPost, listFeed } from "../controllers/feed/readPosts.ts";
import { castVote } from "../controllers/feed/votes.ts";
import { createPost, deletePost, updatePost } from "../controllers/feed/writePosts.ts";
import { countReportedTargets, listReportQueue } from "../controllers/reports/queue.ts";
import {
  createReport,
  getReport,
  listReports,
  reviewReport,
} from "../controllers/reports/reports.ts";
import { registerRoute } from "./registerRoute.ts";

export function registerFeedRoutes(app: FastifyInstance): void {
  registerRoute(app, postRoutes.list, ({ context, user, query }) => listFeed(context, user, query));
  registerRoute(app, postRoutes.get, ({ context, user, params }) =>
    getPost(context, user, params.id),
  );
  registerRoute(app, postRoutes.create, ({ context, user, body }) =>
    createPost(context, user, body),
  );
  registerRoute(app, postRoutes.update, ({ context, user, params, body }) =>
    updatePost(context, user, params.id, body),
  );
  registerRoute(app, postRoutes.delete, ({ context, user, params }) =>
    deletePost(context, user, params.id),
  );
  registerRoute(app, postRoutes.vote, ({ context, user, params, body }) =>
    castVote(context, user, params.id, body.optionId),
  );

  registerRoute(app, reportRoutes.create, ({ context, user, body }) =>
    createReport(context, user.id, body),
  );
  registerRoute(app, reportRoutes.list, ({ context, query }) => listReports(context, query));
  registerRoute(app, reportRoutes.listQueue, ({ context, query }) =>
    listReportQueue(context, query),
  );
  registerRoute(app, reportRoutes.countOpen, ({ context }) => countReportedTargets(context));
  registerRoute(app, reportRoutes.get, ({ context, params }) => getReport(context, params.id));
  registerRoute(app, reportRoutes.review, ({ context, params, body }) =>
    reviewReport(context, params.id, body.status),
  );
}
