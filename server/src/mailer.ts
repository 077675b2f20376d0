import { createTransport } from 'nodemailer';

export type Mail = { to: string; subject: string; text: string };
export type Mailer = (mail: Mail) => Promise<void>;
export type SmtpSettings = { url: string; from: string; requireTLS: boolean };

export function createSmtpMailer({ url, from, requireTLS }: SmtpSettings): Mailer {
  const transport = createTransport({ url, requireTLS }, { from });
  return async (mail) => {
    await transport.sendMail(mail);
  };
}
