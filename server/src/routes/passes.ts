import type { Language } from "@foyer/contract/core/language";
import { signedPassRoutes } from "@foyer/contract/passes";
import type { PassKind } from "@foyer/contract/passes";
import type { FastifyInstance, FastifyReply } from "fastify";
import type { AppContext } from "../context.ts";
import { buildPass } from "../controllers/passes/buildPass.ts";
import type { PassContent } from "../controllers/passes/content.ts";
import { verifyPassLink } from "../controllers/passes/links.ts";
import { registerRoute } from "./registerRoute.ts";

/** Returns the body of a route whose `responseContentType` is `PASS_CONTENT_TYPE`. */
export async function createPassResponse(
  reply: FastifyReply,
  content: PassContent,
  language: Language,
): Promise<Uint8Array> {
  const archive = await buildPass(reply.server.context, content, language);
  reply.header("content-disposition", 'inline; filename="foyer.pkpass"');
  return archive;
}

/** Serves the URLs that `createPassLink` returns for `kind`. */
export function registerSignedPassRoute(
  app: FastifyInstance,
  kind: PassKind,
  getContent: (context: AppContext, id: string, language: Language) => Promise<PassContent>,
): void {
  registerRoute(app, signedPassRoutes[kind], async ({ context, params, query, reply }) => {
    verifyPassLink(context, kind, params, query);
    const content = await getContent(context, params.id, params.language);
    return createPassResponse(reply, content, params.language);
  });
}
