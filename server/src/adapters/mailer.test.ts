import { expect, onTestFinished, test } from "vitest";
import { startSmtpServer } from "../../../test/support/smtpServer.ts";
import { createSmtpMailer } from "./mailer.ts";

const FROM = "Foyer <foyer@school.example>";
const MESSAGE = { to: "chloe@school.example", subject: "Soirée annulée", text: "À bientôt\n" };

async function startServer(options) {
  const smtpServer = await startSmtpServer(options);
  onTestFinished(smtpServer.close);
  return smtpServer;
}

test("delivers a message with the login of SMTP_URL", async () => {
  const logins = [];
  const smtpServer = await startServer({
    authOptional: false,
    onAuth({ username, password }, _session, callback) {
      logins.push({ username, password });
      callback(null, { user: username });
    },
  });
  const mailer = createSmtpMailer(`smtp://foyer:p%40ss@127.0.0.1:${smtpServer.port}`, FROM);
  await mailer.send({ ...MESSAGE, replyTo: "theo@school.example" });

  expect(logins).toEqual([{ username: "foyer", password: "p@ss" }]);
  expect(smtpServer.messages).toMatchObject([
    {
      subject: MESSAGE.subject,
      text: MESSAGE.text,
      from: { value: [{ address: "foyer@school.example" }] },
      to: { text: MESSAGE.to },
      replyTo: { text: "theo@school.example" },
    },
  ]);
});

test("keeps a line break in the subject from starting a header", async () => {
  const smtpServer = await startServer();
  await createSmtpMailer(smtpServer.url, FROM).send({ ...MESSAGE, subject: "Room\r\nX-Added: 1" });
  expect(smtpServer.messages[0].headers.has("x-added")).toBe(false);
});

test("rejects without the recipient's address when the server refuses it", async () => {
  const smtpServer = await startServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox ${address}`)),
  });
  await expect(createSmtpMailer(smtpServer.url, FROM).send(MESSAGE)).rejects.toThrow(
    /^SMTP delivery failed: code=EENVELOPE responseCode=550$/,
  );
});
