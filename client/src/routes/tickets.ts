import type { CheckoutRequest } from "@foyer/contract/checkout";
import { CheckoutScreen } from "../screens/checkout/CheckoutScreen";
import { EventDetailScreen } from "../screens/events/EventDetailScreen";
import { TicketScreen } from "../screens/tickets/TicketScreen";
import type { ScreenDefinitions } from "./definition";

export type TicketsParams = {
  EventDetail: { eventId: string };
  Checkout: { request: CheckoutRequest };
  Ticket: { ticketId: string };
};

export const ticketsScreens: ScreenDefinitions<TicketsParams> = {
  EventDetail: { component: EventDetailScreen, path: "events/:eventId", role: "student" },
  Checkout: {
    component: CheckoutScreen,
    path: "checkout",
    role: "student",
    jsonParams: ["request"],
  },
  Ticket: { component: TicketScreen, path: "tickets/:ticketId", role: "student" },
};
