import { hasRole } from "@foyer/contract/core/roles";
import { isProfileComplete } from "@foyer/contract/profile";
import type { StackNavigationOptions } from "@react-navigation/stack";
import { useEffect } from "react";
import type { ComponentType, ReactElement } from "react";
import { dismissDialog } from "../components/overlays/overlayStore";
import { MediaProvider } from "../providers/MediaProvider";
import { useCurrentUser } from "../providers/session";
import { SessionProvider } from "../providers/SessionProvider";
import { ProfileSetupScreen } from "../screens/auth/ProfileSetupScreen";
import { SignInCodeScreen } from "../screens/auth/SignInCodeScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { usePushRegistration } from "../services/notifications";
import { useSessionToken } from "../services/sessionToken";
import { useMyTickets } from "../services/tickets";
import { usePrefetchWallet } from "../services/wallet";
import { createLinking, createPathConfig } from "./linking";
import { Stack, StackContainer } from "./StackContainer";
import { STACK_SCREENS } from "./stackScreens";
import { TAB_PATHS, TabNavigator } from "./TabNavigator";

const SIGN_IN_LINKING = createLinking("SignIn", {
  SignIn: "sign-in",
  SignInCode: "sign-in/:email",
});
const PROFILE_SETUP_LINKING = createLinking("ProfileSetup", { ProfileSetup: "welcome" });
const MAIN_LINKING = createLinking("Tabs", {
  Tabs: { screens: TAB_PATHS },
  ...Object.fromEntries(STACK_SCREENS.map((screen) => [screen.name, createPathConfig(screen)])),
});

const MODAL_OPTIONS: StackNavigationOptions = { animation: "slide_from_bottom" };

/** Keeps the offline copies and the push token current, whichever screen is open. */
function BackgroundSync(): null {
  useMyTickets();
  usePrefetchWallet();
  usePushRegistration();
  return null;
}

function SignedInNavigator(): ReactElement {
  const user = useCurrentUser();
  if (!isProfileComplete(user)) {
    return (
      <StackContainer linking={PROFILE_SETUP_LINKING}>
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </StackContainer>
    );
  }
  return (
    <MediaProvider>
      <BackgroundSync />
      <StackContainer linking={MAIN_LINKING}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_SCREENS.filter(({ role }) => hasRole(user, role)).map(
          ({ name, component, isModal }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={isModal ? MODAL_OPTIONS : undefined}
            />
          ),
        )}
      </StackContainer>
    </MediaProvider>
  );
}

export function RootNavigator(): ReactElement {
  const token = useSessionToken();

  useEffect(() => {
    dismissDialog();
  }, [token]);

  if (token) {
    return (
      <SessionProvider key={token}>
        <SignedInNavigator />
      </SessionProvider>
    );
  }
  return (
    <StackContainer linking={SIGN_IN_LINKING}>
      <Stack.Screen name="SignIn" component={SignInScreen as ComponentType} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen as ComponentType} />
    </StackContainer>
  );
}
