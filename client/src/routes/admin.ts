import { AssociationsScreen } from "../screens/admin/AssociationsScreen";
import { EditUserScreen } from "../screens/admin/EditUserScreen";
import { MembershipsScreen } from "../screens/admin/MembershipsScreen";
import { EditPlanScreen, NewPlanScreen } from "../screens/admin/PlanFormScreens";
import { PlansScreen } from "../screens/admin/PlansScreen";
import { SalesScreen } from "../screens/admin/SalesScreen";
import { UsersScreen } from "../screens/admin/UsersScreen";
import type { ConsoleEntry, ScreenDefinitions } from "./definition";

export type AdminParams = {
  ConsoleUsers: undefined;
  EditUser: { userId: string };
  ConsoleMemberships: undefined;
  ConsolePlans: undefined;
  NewPlan: undefined;
  EditPlan: { planId: string };
  ConsoleAssociations: undefined;
  ConsoleSales: undefined;
};

export const adminScreens: ScreenDefinitions<AdminParams> = {
  ConsoleUsers: { component: UsersScreen, path: "console/users", role: "admin" },
  EditUser: { component: EditUserScreen, path: "console/users/:userId", role: "admin" },
  ConsoleMemberships: { component: MembershipsScreen, path: "console/memberships", role: "admin" },
  ConsolePlans: { component: PlansScreen, path: "console/plans", role: "admin" },
  NewPlan: { component: NewPlanScreen, path: "console/plans/new", role: "admin" },
  EditPlan: { component: EditPlanScreen, path: "console/plans/:planId", role: "admin" },
  ConsoleAssociations: {
    component: AssociationsScreen,
    path: "console/associations",
    role: "admin",
  },
  ConsoleSales: { component: SalesScreen, path: "console/sales", role: "admin" },
};

export const adminConsoleEntries: ConsoleEntry[] = [
  { group: "admin", labelKey: "admin.sales.title", icon: "payments", screen: "ConsoleSales" },
  {
    group: "admin",
    labelKey: "admin.users.title",
    icon: "manage-accounts",
    screen: "ConsoleUsers",
  },
  {
    group: "admin",
    labelKey: "admin.memberships.title",
    icon: "badge",
    screen: "ConsoleMemberships",
  },
  {
    group: "admin",
    labelKey: "admin.plans.title",
    icon: "card-membership",
    screen: "ConsolePlans",
  },
  {
    group: "admin",
    labelKey: "admin.associations.title",
    icon: "groups",
    screen: "ConsoleAssociations",
  },
];
