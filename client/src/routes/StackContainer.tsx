import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import type { StackNavigationOptions } from "@react-navigation/stack";
import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "../components/feedback/ErrorBoundary";
import { useNavigationTheme } from "../providers/ThemeProvider";
import type { AppLinking } from "./linking";

export const Stack = createStackNavigator();

export const STACK_SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
};

interface StackContainerProps {
  linking: AppLinking;
  /** `Stack.Screen` elements. */
  children: ReactNode;
}

export function StackContainer({ linking, children }: StackContainerProps): ReactElement {
  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={STACK_SCREEN_OPTIONS}
        screenLayout={({ children: screen }) => <ErrorBoundary>{screen}</ErrorBoundary>}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
