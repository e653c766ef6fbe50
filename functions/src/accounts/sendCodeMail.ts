import { createTransport } from 'nodemailer';
import { SIGN_IN_CODE_LIFETIME_MIN } from '../../../src/domain/account';
import type { Language } from '../../../src/domain/settings';
import { HttpError } from '../http/HttpError';
import { mailSender, smtpUrl } from '../parameters';

const SMTP_TIMEOUT_MS = 10_000;
const MIN_PERMANENT_FAILURE_CODE = 500;

interface MailTexts {
  subject: string;
  instruction: string;
  validity: string;
  warning: string;
}

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

const MAIL_TEXTS: Record<Language, MailTexts> = {
  en: {
    subject: 'Your Rollmap sign-in code',
    instruction: 'Enter this code in the Rollmap app:',
    validity: `It is valid for ${SIGN_IN_CODE_LIFETIME_MIN} minutes and works once.`,
    warning: 'Do not share it. If you did not ask for it, you can ignore this e-mail.',
  },
  de: {
    subject: 'Ihr Anmeldecode von Rollmap',
    instruction: 'Geben Sie diesen Code in der Rollmap-App ein:',
    validity: `Er ist ${SIGN_IN_CODE_LIFETIME_MIN} Minuten gültig und nur einmal verwendbar.`,
    warning:
      'Geben Sie ihn nicht weiter. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.',
  },
};

function isRecipientRejection({ command, responseCode = 0 }: SmtpError): boolean {
  return command === 'RCPT TO' && responseCode >= MIN_PERMANENT_FAILURE_CODE;
}

export async function sendCodeMail(email: string, code: string, language: Language): Promise<void> {
  const { subject, instruction, validity, warning } = MAIL_TEXTS[language];
  const url = smtpUrl.value();
  const transport = createTransport({
    url,
    // By default, nodemailer sends in plain text when the server offers no STARTTLS.
    requireTLS: !url.includes('requireTLS=false'),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  try {
    await transport.sendMail({
      from: mailSender.value(),
      to: { name: '', address: email },
      subject,
      text: `${instruction}\n\n${code}\n\n${validity}\n${warning}\n`,
    });
  } catch (error) {
    if (error instanceof Error && isRecipientRejection(error)) {
      throw new HttpError('undeliverableEmail', 'the SMTP server rejected the recipient');
    }
    throw error;
  }
}
