import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormLoader } from "../../../components/forms/FormLoader";
import type { ScreenProps } from "../../../routes/navigation";
import { useEditableHubEntry } from "../../../services/hubEntries";
import { HubEntryForm } from "./HubEntryForm";
import { parseSectionParam } from "./parseSectionParam";

function HubEntryEditor({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useEditableHubEntry(entryId);
  return (
    <FormLoader query={query} title={t("common.edit")}>
      {(entry) => <HubEntryForm section={entry.section} entry={entry} />}
    </FormLoader>
  );
}

export function HubEntryFormScreen({ route }: ScreenProps<"HubEntryForm">): ReactElement {
  const { section, entryId } = route.params;
  return entryId ? (
    <HubEntryEditor entryId={entryId} />
  ) : (
    <HubEntryForm section={parseSectionParam(section)} />
  );
}
