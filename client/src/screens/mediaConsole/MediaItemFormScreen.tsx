import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormLoader } from "../../components/forms/FormLoader";
import type { ScreenProps } from "../../routes/navigation";
import { useEditableMediaItem } from "../../services/mediaConsole/items";
import { MediaItemForm } from "./MediaItemForm";

function SavedMediaItemForm({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useEditableMediaItem(itemId);
  return (
    <FormLoader query={query} title={t("mediaConsole.edit")}>
      {(item) => <MediaItemForm item={item} />}
    </FormLoader>
  );
}

export function MediaItemFormScreen({ route }: ScreenProps<"MediaItemForm">): ReactElement {
  const itemId = route.params?.itemId;
  return itemId ? <SavedMediaItemForm itemId={itemId} /> : <MediaItemForm />;
}
