import { ApiError } from "@foyer/contract/errors/ApiError";
import { registerRoute } from "@foyer/server/routes/registerRoute";
import type { FastifyInstance } from "fastify";
import { devRoutes } from "../contract.ts";
import type { Fakes } from "./createDevApp.ts";
import { runDueJobs } from "./dueJobs.ts";

const MAX_LISTED_MESSAGES = 100;

function listLatest<Message>(messages: Message[]): { items: Message[] } {
  return { items: messages.slice(-MAX_LISTED_MESSAGES).reverse() };
}

export function registerDevRoutes(
  app: FastifyInstance,
  { mailer, pushSender, clock }: Fakes,
): void {
  registerRoute(app, devRoutes.getSignInCode, ({ query }) => {
    const code = mailer.signInCodesByEmail.get(query.email);
    if (!code) throw new ApiError("not_found");
    return { code };
  });
  registerRoute(app, devRoutes.listMail, () => listLatest(mailer.messages));
  registerRoute(app, devRoutes.listPushes, () => listLatest(pushSender.messages));
  registerRoute(app, devRoutes.advanceClock, async ({ context, body }) => {
    clock.advanceSeconds(body.advanceSeconds);
    await runDueJobs(context);
    return { now: clock.now().toISOString() };
  });
  registerRoute(app, devRoutes.loadSampleContent, async () => {
    // Imported on demand: its generators load image and PDF libraries.
    const { loadSampleContent } = await import("./sampleContent/index.ts");
    return loadSampleContent(app);
  });
}
