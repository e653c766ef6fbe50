import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Holds the latest message of each recipient, so that other processes can read it. */
const MAIL_DIRECTORY = 'build/mail';

function getMessagePath(recipient: string): string {
  return path.join(MAIL_DIRECTORY, `${encodeURIComponent(recipient)}.eml`);
}

export function saveMessage(recipient: string, message: string): void {
  mkdirSync(MAIL_DIRECTORY, { recursive: true });
  writeFileSync(getMessagePath(recipient), message);
}

export function readLatestMessage(recipient: string): string | null {
  const messagePath = getMessagePath(recipient);
  return existsSync(messagePath) ? readFileSync(messagePath, 'utf8') : null;
}

export function readSignInCode(recipient: string): string | null {
  return readLatestMessage(recipient)?.match(/^\d+$/m)?.[0] ?? null;
}
