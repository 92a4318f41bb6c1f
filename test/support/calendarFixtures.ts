import { classSessionRoutes } from "@foyer/contract/classSessions";
import type { ClassSessionInput } from "@foyer/contract/classSessions";
import { menuDayRoutes } from "@foyer/contract/menuDays";
import type { MenuDayInput } from "@foyer/contract/menuDays";
import type { ApiClient } from "../../dev/server/apiClient.ts";

export const WEEKLY_CLASS = {
  title: "Maths",
  room: "B204",
  weekday: 1,
  start: "09:00",
  end: "11:00",
  repeatUntil: "2027-06-30",
};
export const MENU = {
  date: "2027-03-26",
  venue: "Campus Restaurant",
  lunch: ["Lentil dhal", "Apple crumble"],
};

export function createWeeklyClass(user: ApiClient, fields: Partial<ClassSessionInput> = {}) {
  return user.callRoute(classSessionRoutes.create, { body: { ...WEEKLY_CLASS, ...fields } });
}

export function createMenu(staff: ApiClient, fields: Partial<MenuDayInput> = {}) {
  return staff.callRoute(menuDayRoutes.create, { body: { ...MENU, ...fields } });
}
