import type { ReactElement } from "react";
import { QueryFallback } from "../feedback/QueryFallback";
import type { QueryState } from "../feedback/queryState";
import { Screen } from "../layout/Screen";

interface FormLoaderProps<Data> {
  query: QueryState<Data>;
  title: string;
  children: (data: Data) => ReactElement;
}

/** Shows a loading, error or offline screen until the entity that a form edits has loaded. */
export function FormLoader<Data>({ query, title, children }: FormLoaderProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
