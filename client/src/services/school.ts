import { systemRoutes } from "@foyer/contract/system";
import type { School } from "@foyer/contract/system";
import type { UseQueryResult } from "@tanstack/react-query";
import { createContext, useContext } from "react";
import { useRouteQuery } from "./routeHooks";

export const SchoolContext = createContext<School | undefined>(undefined);

export function useSchoolQuery(): UseQueryResult<School> {
  return useRouteQuery(systemRoutes.getSchool, {}, { persistence: "permanent" });
}

/** For screens shown while signed out, which do not wait for the school's settings. */
export function useOptionalSchool(): School | undefined {
  return useContext(SchoolContext);
}

export function useSchool(): School {
  const school = useOptionalSchool();
  if (!school) throw new Error("useSchool() was called outside the signed-in screens");
  return school;
}
