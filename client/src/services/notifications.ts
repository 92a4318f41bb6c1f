import { notificationRoutes } from "@foyer/contract/notifications";
import type { NotificationSettings } from "@foyer/contract/notifications";
import { useQuery } from "@tanstack/react-query";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";
import type { PushPermission } from "../adapters/account";
import { useAdapters } from "../adapters/useAdapters";
import { useIsOnline } from "../providers/connectivity";
import { callApi } from "./api";
import { usePreferences } from "./preferences";
import { queryClient } from "./queryClient";
import { ignoreError } from "./requestError";
import { setRouteData } from "./routeCache";
import { useRouteMutation, useRouteQuery } from "./routeHooks";
import type { RouteMutation } from "./routeHooks";
import { useSchool } from "./school";
import { registerSignOutCleanup } from "./signOutCleanup";

const PERMISSION_QUERY_KEY = ["pushPermission"];

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useRouteQuery(notificationRoutes.getSettings, {}, { persistence: "recent" });
}

/** The scope runs changes in sequence, so that the last response holds them all. */
export function useSetNotificationTopic(): RouteMutation<typeof notificationRoutes.setTopic> {
  return useRouteMutation(notificationRoutes.setTopic, {
    scope: { id: "notificationTopics" },
    onSuccess: (settings) => setRouteData(notificationRoutes.getSettings, {}, settings),
  });
}

/** Read again whenever the app returns, since the user may have changed it in the system settings. */
export function usePushPermission(): PushPermission | undefined {
  const { pushNotifications } = useAdapters();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: pushNotifications.getPermission })
    .data;
}

export function useRequestPushPermission(): () => Promise<void> {
  const { pushNotifications } = useAdapters();
  return useCallback(async () => {
    usePreferences.setState({ hasRequestedPushPermission: true });
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await pushNotifications.requestPermission());
  }, [pushNotifications]);
}

/** Returns the function to call when a notification first becomes useful. It asks once per device. */
export function useNotificationOffer(): () => void {
  const { hasPush } = useSchool();
  const requestPermission = useRequestPushPermission();
  return useCallback(() => {
    if (!hasPush || usePreferences.getState().hasRequestedPushPermission) return;
    requestPermission().catch(ignoreError);
  }, [hasPush, requestPermission]);
}

/** Attaches the device's token to the session while notifications are allowed. */
export function usePushRegistration(): void {
  const { pushNotifications } = useAdapters();
  const { hasPush } = useSchool();
  const isAllowed = usePushPermission() === "granted" && hasPush;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isAllowed || !isOnline) return;
    pushNotifications
      .getDeviceToken()
      .then((token) => callApi(notificationRoutes.registerPushToken, { body: { token } }))
      .catch(ignoreError);
  }, [isAllowed, isOnline, pushNotifications]);

  // The server deletes the token with the session, but does not hear of a sign-out made offline.
  useEffect(() => {
    if (!isAllowed) return;
    return registerSignOutCleanup(
      () => void pushNotifications.revokeDeviceToken().catch(ignoreError),
    );
  }, [isAllowed, pushNotifications]);
}
