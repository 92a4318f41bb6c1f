import { createTransport } from "nodemailer";

const SMTP_TIMEOUT_MS = 10_000;

export interface MailContent {
  subject: string;
  text: string;
}

export interface MailMessage extends MailContent {
  to: string;
  replyTo?: string;
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
  return {
    async send(message) {
      await transport.sendMail(message).catch((error: { code?: string; responseCode?: number }) => {
        // An SMTP reply can quote the recipient, who must stay out of logs and job rows.
        throw new Error(
          `SMTP delivery failed: code=${error.code} responseCode=${error.responseCode}`,
        );
      });
    },
  };
}
