import { CommonActions, useNavigationState } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout/Screen";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { CONSOLE_ENTRIES } from "../../routes/consoleEntries";
import { CONSOLE_GROUPS } from "../../routes/definition";
import type { ScreenProps } from "../../routes/navigation";
import { FailingRefundsBanner } from "../eventConsole/FailingRefundsBanner";

export function ConsoleScreen({ navigation }: ScreenProps<"Console">): ReactElement {
  const { t } = useTranslation();
  // The stack registers only the screens that the user's roles allow.
  const allowedScreens = useNavigationState((state) => state.routeNames);
  const allowedEntries = CONSOLE_ENTRIES.filter(({ screen }) => allowedScreens.includes(screen));

  return (
    <Screen title={t("navigation.console.title")}>
      <FailingRefundsBanner />
      {CONSOLE_GROUPS.map((group) => {
        const entries = allowedEntries.filter((entry) => entry.group === group);
        if (entries.length === 0) return null;
        return (
          <ListGroup key={group} title={t(`navigation.console.groups.${group}`)}>
            {entries.map(({ labelKey, icon, screen, params }) => (
              <ListRow
                key={labelKey}
                icon={icon}
                title={t(labelKey)}
                onPress={() => navigation.dispatch(CommonActions.navigate(screen, params))}
              />
            ))}
          </ListGroup>
        );
      })}
    </Screen>
  );
}
