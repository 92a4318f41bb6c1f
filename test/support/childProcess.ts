import { fork } from "node:child_process";
import type { ForkOptions } from "node:child_process";
import { once } from "node:events";

type CommandTable = Record<string, (...parameters: never[]) => unknown>;

/** In a child: signals that it is ready, then runs the parent's commands. It exits with its parent. */
export function serveCommands(commands: CommandTable) {
  process.on("message", async ({ name, parameters }: { name: string; parameters: never[] }) => {
    process.send?.({ result: await commands[name]?.(...parameters) });
  });
  process.on("disconnect", () => process.exit());
  process.send?.({});
}

/** Forks a module that calls `serveCommands`, and resolves once it is ready. */
export async function startChildProcess<Commands extends CommandTable>(
  modulePath: string,
  options: ForkOptions,
) {
  const child = fork(modulePath, options);
  const exited = once(child, "exit");

  async function receiveResult() {
    const [message] = await Promise.race([once(child, "message"), exited.then(() => [])]);
    if (!message) throw new Error(`${modulePath} exited (${child.exitCode ?? child.signalCode})`);
    return message.result;
  }

  await receiveResult();
  return {
    exited,
    /** Runs one command at a time. */
    runCommand<Name extends keyof Commands>(
      name: Name,
      ...parameters: Parameters<Commands[Name]>
    ): Promise<Awaited<ReturnType<Commands[Name]>>> {
      child.send({ name, parameters });
      return receiveResult();
    },
    async kill() {
      child.kill("SIGKILL");
      await exited;
    },
  };
}
