import { profileRoutes } from "@foyer/contract/profile";
import type { User } from "@foyer/contract/profile";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useIsOnline } from "../providers/connectivity";
import { useLanguage } from "../translations/i18n";
import { setRouteData } from "./routeCache";
import { useRouteMutation, useRouteQuery } from "./routeHooks";
import type { RouteMutation } from "./routeHooks";

export function useProfileQuery(): UseQueryResult<User> {
  return useRouteQuery(profileRoutes.get, {}, { persistence: "permanent" });
}

export function storeProfile(user: User): void {
  setRouteData(profileRoutes.get, {}, user, { persistence: "permanent" });
}

export function useUpdateProfile(): RouteMutation<typeof profileRoutes.update> {
  return useRouteMutation(profileRoutes.update, { onSuccess: storeProfile });
}

/** Keeps the account's language, in which the server writes mail and pushes, equal to the app's. */
export function useLanguageSync(user: User | undefined): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfile();
  const isOutdated = user !== undefined && user.language !== language;

  useEffect(() => {
    if (isOutdated && isOnline) updateProfile({ body: { language } });
  }, [isOutdated, isOnline, language, updateProfile]);
}
