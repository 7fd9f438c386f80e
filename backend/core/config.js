import path from 'node:path';
import { email } from '../../rules/fields.js';
import { StartupError } from './errors.js';

export const WEB_ROOT = path.join(import.meta.dirname, '../../app/dist');

export function readPort(text, setting) {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new StartupError(`${setting} must be a port number, such as 3000.`);
  }
  return Number(text);
}

function readAdminEmails(text) {
  const addresses = text.split(/[\s,;]+/).filter(Boolean);
  const faulty = addresses.find((address) => !email().isValidSync(address));
  if (faulty) throw new StartupError(`ADMIN_EMAILS holds "${faulty}", which is not an address.`);
  return addresses.map((address) => email().cast(address));
}

/** The real server's settings, from environment variables. */
export const readConfig = (env) => ({
  kind: 'production',
  host: env.HOST || '127.0.0.1',
  port: readPort(env.PORT || '3000', 'PORT'),
  dataDir: path.resolve(env.DATA_DIR || 'data/server'),
  databaseUrl: env.DATABASE_URL || null,
  smtpUrl: env.SMTP_URL || null,
  mailFrom: env.MAIL_FROM || 'Pet Healthcare Booking <no-reply@localhost>',
  adminEmails: readAdminEmails(env.ADMIN_EMAILS ?? ''),
  rateLimits: true,
  logLevel: env.LOG_LEVEL || 'info',
  webRoot: WEB_ROOT,
});
