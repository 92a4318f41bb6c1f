import { ticketRoutes } from "@foyer/contract/tickets";
import type { FastifyInstance } from "fastify";
import {
  createTicketPassLink,
  getOwnTicketPassContent,
  getTicketPassContent,
} from "../controllers/tickets/pass.ts";
import { getOwnTicket, listOwnTickets } from "../controllers/tickets/readTickets.ts";
import { getRequestLanguage } from "../middleware/language.ts";
import { createPassResponse, registerSignedPassRoute } from "./passes.ts";
import { registerRoute } from "./registerRoute.ts";

export function registerTicketRoutes(app: FastifyInstance): void {
  registerRoute(app, ticketRoutes.list, ({ context, user, query }) =>
    listOwnTickets(context, user, query),
  );
  registerRoute(app, ticketRoutes.get, ({ context, user, params }) =>
    getOwnTicket(context, user, params.id),
  );
  registerRoute(app, ticketRoutes.getPass, async ({ context, user, params, request, reply }) => {
    const content = await getOwnTicketPassContent(context, user, params.id);
    return createPassResponse(reply, content, getRequestLanguage(request));
  });
  registerRoute(app, ticketRoutes.getPassLink, ({ context, user, params, request }) =>
    createTicketPassLink(context, user, params.id, getRequestLanguage(request)),
  );
  registerSignedPassRoute(app, "ticket", getTicketPassContent);
}
