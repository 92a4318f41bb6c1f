import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { findFreePort } from "./ports.ts";

/** Starts an SMTP server on loopback that records mail and can be stopped and started again. */
export async function startSmtpServer(options = {}) {
  const port = await findFreePort();
  const messages = [];
  let server;

  async function startListening() {
    server = new SMTPServer({
      authOptional: true,
      allowInsecureAuth: true,
      disableReverseLookup: true,
      disabledCommands: ["STARTTLS"],
      closeTimeout: 100,
      onData(stream, _session, callback) {
        simpleParser(stream).then((message) => {
          messages.push(message);
          callback();
        }, callback);
      },
      ...options,
    });
    // A sender that is killed resets its connection, which the server emits as an error.
    server.on("error", () => {});
    await new Promise((resolve) => server.listen(port, "127.0.0.1", resolve));
  }

  await startListening();
  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    messages,
    startListening,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
