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
  children: (data: Data) => ReactNode;
}

export function ScreenState<Data>({
  query,
  empty,
  isEmpty,
  children,
}: ScreenStateProps<Data>): ReactElement {
  const data = getVisibleData(query);
  if (data === undefined) return <QueryFallback query={query} />;
  return (
    <>
      <OfflineNotice updatedAt={query.dataUpdatedAt} hasRefreshFailed={hasRefreshFailed(query)} />
      {empty && isEmpty?.(data) ? <StateMessage {...empty} /> : children(data)}
    </>
  );
}
