import { authRoutes } from "@foyer/contract/auth";
import { systemRoutes } from "@foyer/contract/system";
import { callApi } from "./api";
import { storeProfile } from "./profile";
import { ignoreError } from "./requestError";
import { getRouteData, setRouteData } from "./routeCache";
import { endSession, startSession } from "./sessionLifecycle";

/** Resolves to the address as the server normalized it. */
export function requestSignInCode(body: { email: string }): Promise<{ email: string }> {
  return callApi(authRoutes.requestCode, { body });
}

export async function signIn(body: { email: string; code: string }): Promise<void> {
  const { token, user } = await callApi(authRoutes.verifyCode, { body });
  const school = getRouteData(systemRoutes.getSchool, {});
  await startSession(token);
  storeProfile(user);
  if (school) setRouteData(systemRoutes.getSchool, {}, school, { persistence: "permanent" });
}

/** Does not wait for the server, so that it also works offline. */
export async function signOut(): Promise<void> {
  callApi(authRoutes.signOut).catch(ignoreError);
  await endSession();
}
