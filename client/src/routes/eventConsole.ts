import { AttendeesScreen } from "../screens/eventConsole/AttendeesScreen";
import { AuditLogScreen } from "../screens/eventConsole/AuditLogScreen";
import { ConsoleEventsScreen } from "../screens/eventConsole/ConsoleEventsScreen";
import { EventDashboardScreen } from "../screens/eventConsole/EventDashboardScreen";
import { EventFormScreen } from "../screens/eventConsole/EventFormScreen";
import { FailingRefundsScreen } from "../screens/eventConsole/FailingRefundsScreen";
import { IssueTicketScreen } from "../screens/eventConsole/IssueTicketScreen";
import type { ConsoleEntry, ScreenDefinitions } from "./definition";

export type EventConsoleParams = {
  ConsoleEvents: undefined;
  EventForm: { eventId?: string } | undefined;
  EventDashboard: { eventId: string };
  Attendees: { eventId: string };
  IssueTicket: { eventId: string };
  EventAuditLog: { eventId: string };
  FailingRefunds: undefined;
};

export const eventConsoleScreens: ScreenDefinitions<EventConsoleParams> = {
  ConsoleEvents: { component: ConsoleEventsScreen, path: "console/events", role: "staff" },
  EventForm: { component: EventFormScreen, path: "console/events/edit", role: "staff" },
  EventDashboard: {
    component: EventDashboardScreen,
    path: "console/events/:eventId",
    role: "staff",
  },
  Attendees: {
    component: AttendeesScreen,
    path: "console/events/:eventId/attendees",
    role: "staff",
  },
  IssueTicket: {
    component: IssueTicketScreen,
    path: "console/events/:eventId/issue",
    role: "staff",
  },
  EventAuditLog: {
    component: AuditLogScreen,
    path: "console/events/:eventId/activity",
    role: "staff",
  },
  FailingRefunds: { component: FailingRefundsScreen, path: "console/refunds", role: "staff" },
};

export const eventConsoleEntries: ConsoleEntry[] = [
  {
    group: "events",
    labelKey: "eventConsole.title",
    icon: "confirmation-number",
    screen: "ConsoleEvents",
  },
  {
    group: "events",
    labelKey: "eventConsole.failingRefunds.title",
    icon: "sync-problem",
    screen: "FailingRefunds",
  },
];
