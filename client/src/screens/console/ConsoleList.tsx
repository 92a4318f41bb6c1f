import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FloatingButton } from "../../components/buttons/FloatingButton";
import { Screen } from "../../components/layout/Screen";
import { PagedList } from "../../components/lists/PagedList";

type ConsoleListProps<Item> = ComponentProps<typeof PagedList<Item>> & {
  title: string;
  createLabel: string;
  onCreate: () => void;
  /** Replaces `empty` with "No results". */
  isSearching?: boolean;
};

/** The screen that lists one kind of entity in the Console, with a button that creates one. */
export function ConsoleList<Item>({
  title,
  createLabel,
  onCreate,
  isSearching,
  empty,
  ...listProps
}: ConsoleListProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      isScrollable={false}
      floatingButton={<FloatingButton label={createLabel} onPress={onCreate} />}
    >
      <PagedList
        {...listProps}
        isGrouped
        empty={
          isSearching
            ? {
                icon: "search-off",
                title: t("common.noResults"),
                message: t("common.noResultsHint"),
              }
            : empty
        }
      />
    </Screen>
  );
}
