import type { Mailer, MailMessage } from "@foyer/server/adapters/mailer";

const SIGN_IN_CODE_PATTERN = /^(?:Your code is|Votre code est) (\d{6})\n/;

/** Records messages in memory. */
export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = [];
  readonly signInCodesByEmail = new Map<string, string>();
  isFailing = false;

  async send(message: MailMessage): Promise<void> {
    if (this.isFailing) throw new Error("FakeMailer.isFailing is true");
    this.messages.push(message);
    const code = SIGN_IN_CODE_PATTERN.exec(message.text)?.[1];
    if (code) this.signInCodesByEmail.set(message.to, code);
  }
}
