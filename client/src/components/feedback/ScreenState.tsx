import type { ReactElement, ReactNode } from "react";
import { OfflineNotice } from "./OfflineNotice";
import { QueryFallback } from "./QueryFallback";
import { getVisibleData, hasRefreshFailed } from "./queryState";
import type { QueryState } from "./queryState";
import { StateMessage } from "./StateMessage";
import type { StateMessageProps } from "./StateMessage";

interface ScreenStateProps<Data> {
  query: QueryState<Data>;
  empty?: StateMessageProps;
  isEmpty?: (data: Data) => boolean;
  /** Shows "Last updated" at all times: with a weak signal, a request hangs long before it fails. */
  hasTimestamp?: boolean;
  children: (data: Data) => ReactNode;
}

export function ScreenState<Data>({
  query,
  empty,
  isEmpty,
  hasTimestamp,
  children,
}: ScreenStateProps<Data>): ReactElement {
  const data = getVisibleData(query);
  if (data === undefined) return <QueryFallback query={query} />;
  return (
    <>
      <OfflineNotice
        updatedAt={query.dataUpdatedAt}
        hasRefreshFailed={hasTimestamp || hasRefreshFailed(query)}
      />
      {empty && isEmpty?.(data) ? <StateMessage {...empty} /> : children(data)}
    </>
  );
}
