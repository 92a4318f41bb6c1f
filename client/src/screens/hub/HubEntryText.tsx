import type { HubEntry } from "@foyer/contract/hubEntries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SectionTitle } from "../../components/layout/SectionTitle";
import { LinkedText } from "../../components/text/LinkedText";

export function HubEntryText({ entry }: { entry: HubEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {entry.body !== "" && <LinkedText text={entry.body} />}
      {entry.contact !== null && (
        <View className="gap-1">
          <SectionTitle title={t("hub.contact")} />
          <LinkedText text={entry.contact} />
        </View>
      )}
    </>
  );
}
