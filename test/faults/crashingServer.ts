/** A second server process for the crash tests, which kills itself at a chosen gateway call. */
import { startListening } from "@foyer/server/lifecycle";
import { createDevApp } from "../../dev/server/createDevApp.ts";
import type { GatewayMethod } from "../fakes/FakePaymentGateway.ts";
import { serveCommands } from "../support/childProcess.ts";

const { app, paymentGateway, mailer, clock } = await createDevApp(process.env);
await startListening(app);

const commands = {
  listMail: () => mailer.messages,
  setClock(epochMs: number) {
    clock.advanceSeconds((epochMs - clock.now().getTime()) / 1000);
  },
  scheduleCrash(timing: "before" | "after", method: GatewayMethod) {
    paymentGateway.interceptors[method] = async (invoke) => {
      if (timing === "after") await invoke();
      process.kill(process.pid, "SIGKILL");
      return new Promise(() => {});
    };
  },
};
export type CrashingServerCommands = typeof commands;
serveCommands(commands);
