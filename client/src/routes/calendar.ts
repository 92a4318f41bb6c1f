import { ClassImportsScreen } from "../screens/calendar/ClassImportsScreen";
import { EditClassScreen } from "../screens/calendar/EditClassScreen";
import { NewClassScreen } from "../screens/calendar/NewClassScreen";
import { ConsoleMenusScreen } from "../screens/menus/ConsoleMenusScreen";
import { EditMenuScreen } from "../screens/menus/EditMenuScreen";
import { NewMenuScreen } from "../screens/menus/NewMenuScreen";
import type { ConsoleEntry, ScreenDefinitions } from "./definition";

export type CalendarParams = {
  NewClass: { date?: string } | undefined;
  EditClass: { classSessionId: string };
  ClassImports: undefined;
  ConsoleMenus: undefined;
  NewMenu: undefined;
  EditMenu: { menuDayId: string };
};

export const calendarScreens: ScreenDefinitions<CalendarParams> = {
  NewClass: { component: NewClassScreen, path: "calendar/classes/new", role: "student" },
  EditClass: {
    component: EditClassScreen,
    path: "calendar/classes/:classSessionId",
    role: "student",
  },
  ClassImports: { component: ClassImportsScreen, path: "calendar/timetables", role: "student" },
  ConsoleMenus: { component: ConsoleMenusScreen, path: "console/menus", role: "staff" },
  NewMenu: { component: NewMenuScreen, path: "console/menus/new", role: "staff" },
  EditMenu: { component: EditMenuScreen, path: "console/menus/:menuDayId", role: "staff" },
};

export const calendarConsoleEntries: ConsoleEntry[] = [
  {
    group: "content",
    labelKey: "calendar.menus.title",
    icon: "restaurant",
    screen: "ConsoleMenus",
  },
];
