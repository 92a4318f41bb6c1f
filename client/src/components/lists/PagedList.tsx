import type { Page } from "@foyer/contract/core/pagination";
import { FlashList } from "@shopify/flash-list";
import { useContext, useMemo } from "react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useIsOnline } from "../../providers/connectivity";
import { Button } from "../buttons/Button";
import { OfflineNotice } from "../feedback/OfflineNotice";
import { QueryFallback } from "../feedback/QueryFallback";
import { getVisibleData, hasRefreshFailed } from "../feedback/queryState";
import type { QueryState } from "../feedback/queryState";
import { Spinner } from "../feedback/Spinner";
import { StateMessage } from "../feedback/StateMessage";
import type { StateMessageProps } from "../feedback/StateMessage";
import { BottomPaddingContext } from "../layout/bottomPadding";
import { Divider } from "../layout/Divider";
import { useRefreshControl } from "../layout/useRefreshControl";
import { CONTENT_GAP, PAGE_MARGIN } from "../theme/tokens";
import { ListCell } from "./ListCell";

interface PagedQuery<Item> extends QueryState<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isRefetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: StateMessageProps;
  /** Required for items that have no `id`. */
  getKey?: (item: Item) => string;
  getItemType?: (item: Item) => string;
  header?: ReactNode;
  /** The key of an item that `header` already draws. */
  headerItemKey?: string;
  columnCount?: number;
  /** Draws the items as the rows of one rounded group. */
  isGrouped?: boolean;
}

function getItemId(item: unknown): string {
  return (item as { id: string }).id;
}

export function PagedList<Item>({
  query,
  renderItem,
  empty,
  getKey = getItemId,
  getItemType,
  header,
  headerItemKey,
  columnCount = 1,
  isGrouped,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const paddingBottom = useContext(BottomPaddingContext);
  const refreshControl = useRefreshControl(query.refetch);
  const data = getVisibleData(query);
  const items = useMemo(
    () =>
      data?.pages.flatMap((page) => page.items).filter((item) => getKey(item) !== headerItemKey) ??
      [],
    [data, getKey, headerItemKey],
  );

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) return;
    // During a refetch, the first call only waits for that refetch and adds no page.
    if (query.isRefetching) await query.fetchNextPage({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    if (!isGrouped) return <View className="grow px-1.5 pb-3">{renderItem(item, index)}</View>;
    const topClassName = index === 0 ? "rounded-t-card" : "";
    const bottomClassName = index === items.length - 1 ? "rounded-b-card" : "";
    return (
      <View className={`mx-1.5 overflow-hidden bg-surface ${topClassName} ${bottomClassName}`}>
        {index > 0 && <Divider />}
        {renderItem(item, index)}
      </View>
    );
  }

  const emptyState = headerItemKey ? null : <StateMessage {...empty} />;
  const pageLoader = query.isFetchNextPageError ? (
    <Button label={t("common.retry")} variant="text" onPress={loadNextPage} />
  ) : (
    <Spinner />
  );

  return (
    <FlashList
      tabIndex={0}
      data={items}
      numColumns={columnCount}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN - CONTENT_GAP / 2, paddingBottom }}
      onEndReachedThreshold={1}
      onEndReached={() => void loadNextPage()}
      ListHeaderComponent={
        <View className="gap-3 px-1.5">
          {data && (
            <OfflineNotice
              updatedAt={query.dataUpdatedAt}
              hasRefreshFailed={hasRefreshFailed(query)}
            />
          )}
          {header}
          {/* Adds a last gap, but only when something above is drawn. */}
          <View />
        </View>
      }
      ListEmptyComponent={data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={
        query.hasNextPage && isOnline ? <View className="py-4">{pageLoader}</View> : null
      }
    />
  );
}
