import type { PropsWithChildren, ReactElement } from "react";
import { QueryFallback } from "../components/feedback/QueryFallback";
import { Screen } from "../components/layout/Screen";
import { useLanguageSync, useProfileQuery } from "../services/profile";
import { SchoolContext, useSchoolQuery } from "../services/school";
import { CurrentUserContext } from "./session";

/** Provides the user and the school. Both are stored, so only a first start waits for them. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const profileQuery = useProfileQuery();
  const schoolQuery = useSchoolQuery();
  useLanguageSync(profileQuery.data);

  if (!profileQuery.data || !schoolQuery.data) {
    return (
      <Screen header="none">
        <QueryFallback query={profileQuery.data ? schoolQuery : profileQuery} />
      </Screen>
    );
  }
  return (
    <SchoolContext value={schoolQuery.data}>
      <CurrentUserContext value={profileQuery.data}>{children}</CurrentUserContext>
    </SchoolContext>
  );
}
