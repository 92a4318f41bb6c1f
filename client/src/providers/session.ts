import { hasRole } from "@foyer/contract/core/roles";
import type { Role } from "@foyer/contract/core/roles";
import type { User } from "@foyer/contract/profile";
import { createContext, useContext } from "react";

export const CurrentUserContext = createContext<User | undefined>(undefined);

export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (!user) throw new Error("useCurrentUser() was called outside the signed-in screens");
  return user;
}

export function useHasRole(role: Role): boolean {
  return hasRole(useCurrentUser(), role);
}
