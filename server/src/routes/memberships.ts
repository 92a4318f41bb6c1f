import { cardRoutes } from "@foyer/contract/card";
import { planRoutes } from "@foyer/contract/membershipPlans";
import { membershipRoutes } from "@foyer/contract/memberships";
import type { FastifyInstance } from "fastify";
import { getCard } from "../controllers/memberships/card.ts";
import { getCardPassContent } from "../controllers/memberships/cardPass.ts";
import {
  getMembership,
  grantMembership,
  listMemberships,
  revokeMembership,
} from "../controllers/memberships/memberships.ts";
import { createPlan, getPlan, listPlans, updatePlan } from "../controllers/memberships/plans.ts";
import { createPassLink } from "../controllers/passes/links.ts";
import { getRequestLanguage } from "../middleware/language.ts";
import { createPassResponse, registerSignedPassRoute } from "./passes.ts";
import { registerRoute } from "./registerRoute.ts";

export function registerPlanRoutes(app: FastifyInstance): void {
  registerRoute(app, planRoutes.list, ({ context, user, query }) =>
    listPlans(context, user, query),
  );
  registerRoute(app, planRoutes.get, ({ context, params }) => getPlan(context, params.id));
  registerRoute(app, planRoutes.create, ({ context, body }) => createPlan(context, body));
  registerRoute(app, planRoutes.update, ({ context, params, body }) =>
    updatePlan(context, params.id, body),
  );
}

export function registerMembershipRoutes(app: FastifyInstance): void {
  registerRoute(app, membershipRoutes.list, ({ context, query }) =>
    listMemberships(context, query),
  );
  registerRoute(app, membershipRoutes.get, ({ context, params }) =>
    getMembership(context, params.id),
  );
  registerRoute(app, membershipRoutes.grant, ({ context, user, body }) =>
    grantMembership(context, user, body),
  );
  registerRoute(app, membershipRoutes.revoke, ({ context, params }) =>
    revokeMembership(context, params.id),
  );
}

export function registerCardRoutes(app: FastifyInstance): void {
  registerRoute(app, cardRoutes.get, ({ context, user }) => getCard(context, user.id));
  registerRoute(app, cardRoutes.getPass, async ({ context, user, request, reply }) =>
    createPassResponse(
      reply,
      await getCardPassContent(context, user.id),
      getRequestLanguage(request),
    ),
  );
  registerRoute(app, cardRoutes.getPassLink, ({ context, user, request }) =>
    createPassLink(context, "card", user.id, getRequestLanguage(request)),
  );
  registerSignedPassRoute(app, "card", getCardPassContent);
}
