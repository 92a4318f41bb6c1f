import { getStateFromPath } from "@react-navigation/native";
import type { LinkingOptions, ParamListBase } from "@react-navigation/native";
import type { StackScreen } from "./stackScreens";

export type AppLinking = LinkingOptions<ParamListBase>;

export function createPathConfig({ path, jsonParams = [] }: StackScreen): object {
  return {
    path,
    parse: Object.fromEntries(jsonParams.map((name) => [name, JSON.parse])),
    stringify: Object.fromEntries(jsonParams.map((name) => [name, JSON.stringify])),
  };
}

/** Puts `initialRouteName` under every linked screen, so that each has a way back. */
export function createLinking(
  initialRouteName: string,
  screens: Record<string, string | object>,
): AppLinking {
  return {
    prefixes: ["foyer://"],
    config: { initialRouteName, screens },
    getStateFromPath(path, config) {
      try {
        return getStateFromPath(path, config);
      } catch {
        // A link with malformed JSON or percent-encoding is ignored, like an unknown one.
        return undefined;
      }
    },
  };
}
