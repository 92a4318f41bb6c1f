import { pathToFileURL } from "node:url";
import type { Config } from "../config/environment.ts";
import { StartupError } from "../config/StartupError.ts";

/** The default export of a school's payment or push module. */
export type AdapterFactory<Adapter> = (options: {
  publicUrl: string;
  currency: string;
}) => Adapter | Promise<Adapter>;

/** Builds the adapter of the module that `settingName` points to, or returns null if it is unset. */
export async function loadAdapterModule<Adapter>(
  config: Config,
  settingName: "PAYMENT_GATEWAY_MODULE" | "PUSH_SENDER_MODULE",
  methodNames: (keyof Adapter & string)[],
): Promise<Adapter | null> {
  const modulePath = config[settingName];
  if (!modulePath) return null;
  try {
    const { default: createAdapter }: { default: AdapterFactory<Adapter> } = await import(
      pathToFileURL(modulePath).href
    );
    const adapter = await createAdapter({
      publicUrl: config.PUBLIC_URL,
      currency: config.CURRENCY,
    });
    const missingNames = methodNames.filter((name) => typeof adapter[name] !== "function");
    if (missingNames.length > 0) throw new Error(`missing methods: ${missingNames.join(", ")}`);
    return adapter;
  } catch (error) {
    throw new StartupError(
      `${settingName} (${modulePath}) failed to load (${String(error)}): set it to the path of a module whose default export is a function that returns the adapter`,
    );
  }
}
