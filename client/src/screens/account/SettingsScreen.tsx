import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters/useAdapters";
import { Screen } from "../../components/layout/Screen";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { useOverlays } from "../../components/overlays/useOverlays";
import { Text } from "../../components/text/Text";
import { useCurrentUser } from "../../providers/session";
import type { ScreenProps } from "../../routes/navigation";
import { signOut } from "../../services/auth";
import { usePreferences } from "../../services/preferences";
import { useSchool } from "../../services/school";
import { useLegalLinks } from "../auth/useLegalLinks";
import { PreferenceRow } from "./PreferenceRow";

const LANGUAGES = ["system", "en", "fr"] as const;
const THEMES = ["system", "light", "dark"] as const;

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const school = useSchool();
  const { contactEmail } = school;
  const legalLinks = useLegalLinks(school);
  const preferences = usePreferences();
  const { composeMail } = useAdapters();
  const { requestConfirmation } = useOverlays();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("account.signOutTitle"),
      message: t("account.signOutMessage"),
      confirmLabel: t("auth.signOut"),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Screen title={t("navigation.more.settings")}>
      <ListGroup>
        <ListRow
          icon="person"
          title={t("account.profile")}
          subtitle={email}
          onPress={() => navigation.navigate("EditProfile")}
        />
      </ListGroup>
      <ListGroup title={t("account.preferences")}>
        <ListRow
          icon="notifications"
          title={t("account.notifications.title")}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
        <PreferenceRow
          icon="translate"
          title={t("account.language")}
          options={LANGUAGES.map((value) => ({ value, label: t(`account.languages.${value}`) }))}
          value={preferences.language}
          onChange={(language) => usePreferences.setState({ language })}
        />
        <PreferenceRow
          icon="contrast"
          title={t("account.theme")}
          options={THEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => usePreferences.setState({ theme })}
        />
      </ListGroup>
      <ListGroup title={t("account.about")}>
        {contactEmail ? (
          <ListRow
            icon="mail"
            title={t("account.contact")}
            subtitle={contactEmail}
            onPress={() => composeMail(contactEmail)}
          />
        ) : null}
        {legalLinks.map(({ label, ...link }) => (
          <ListRow key={label} title={label} {...link} />
        ))}
        <ListRow
          icon="code"
          title={t("account.licences")}
          onPress={() => navigation.navigate("Licences")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="logout"
          title={t("auth.signOut")}
          hasChevron={false}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="delete-forever"
          title={t("account.deletion.title")}
          isDestructive
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
      <Text variant="caption" tone="muted" className="text-center">
        {t("account.version", {
          version: Constants.expoConfig?.version ?? "",
          school: school.name,
        })}
      </Text>
    </Screen>
  );
}
