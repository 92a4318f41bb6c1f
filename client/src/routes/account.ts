import { DeleteAccountScreen } from "../screens/account/DeleteAccountScreen";
import { EditProfileScreen } from "../screens/account/EditProfileScreen";
import { LicencesScreen } from "../screens/account/LicencesScreen";
import { NotificationSettingsScreen } from "../screens/account/NotificationSettingsScreen";
import { SettingsScreen } from "../screens/account/SettingsScreen";
import type { ScreenDefinitions } from "./definition";

export type AccountParams = {
  Settings: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  Licences: undefined;
  DeleteAccount: undefined;
};

export const accountScreens: ScreenDefinitions<AccountParams> = {
  Settings: { component: SettingsScreen, path: "settings", role: "student" },
  EditProfile: { component: EditProfileScreen, path: "settings/profile", role: "student" },
  NotificationSettings: {
    component: NotificationSettingsScreen,
    path: "settings/notifications",
    role: "student",
  },
  Licences: { component: LicencesScreen, path: "settings/licences", role: "student" },
  DeleteAccount: { component: DeleteAccountScreen, path: "settings/delete", role: "student" },
};
