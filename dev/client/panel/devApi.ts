import { requestSignInCode, signIn, signOut } from "@foyer/client/src/services/auth";
import { isSignedIn } from "@foyer/client/src/services/sessionToken";
import type { Role } from "@foyer/contract/core/roles";
import type { RouteDefinition, RouteResponse } from "@foyer/contract/core/route";
import axios from "axios";
import { devRoutes, getTestLoginEmail } from "../../contract";

/** Apart from the app's client, so that the panel's polling does not change the app's state. */
export const devHttpClient = axios.create();

export async function callDevRoute<Route extends RouteDefinition>(
  route: Route,
  query?: object,
): Promise<RouteResponse<Route>> {
  const { data } = await devHttpClient.request<RouteResponse<Route>>({
    method: route.method,
    url: route.path,
    params: query,
  });
  return data;
}

export async function signInAsRole(role: Role): Promise<void> {
  const email = getTestLoginEmail(role);
  if (isSignedIn()) await signOut();
  await requestSignInCode({ email });
  const { code } = await callDevRoute(devRoutes.getSignInCode, { email });
  await signIn({ email, code });
}
