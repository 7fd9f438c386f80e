import nodemailer from 'nodemailer';
import { SECOND } from '../../rules/time.js';

// Below the app's own 15 seconds, so that it hears why a code did not come.
const SMTP_TIMEOUT = 10 * SECOND;

/** A mailer is `{send({to, subject, text}), close()}`. Mail is plain text only. */
export function smtpMailer({ smtp, mailFrom }) {
  const transport = nodemailer.createTransport({
    ...smtp,
    dnsTimeout: SMTP_TIMEOUT,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text }),
    close: () => transport.close(),
  };
}

/** For a server on loopback without SMTP, whose operator reads the mail in its terminal. */
export const terminalMailer = {
  send: async ({ to, subject, text }) => console.log(`\nTo: ${to}\nSubject: ${subject}\n${text}\n`),
  close() {},
};
