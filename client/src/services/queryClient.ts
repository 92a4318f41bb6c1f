import { QueryClient } from "@tanstack/react-query";
import { millisecondsInHour } from "date-fns/constants";
import { registerSignOutCleanup } from "./signOutCleanup";

/** `networkMode: "always"` makes an offline request fail at once; the default would queue it. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: false,
      gcTime: millisecondsInHour,
    },
    mutations: { networkMode: "always" },
  },
});

registerSignOutCleanup(() => queryClient.clear());
