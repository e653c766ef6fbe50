import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../backend/emulatorConfig';

/** Throws `message` unless `command` runs and succeeds. */
export function requireCommand(command: string, args: string[], message: string): void {
  if (spawnSync(command, args).status !== 0) {
    throw new Error(message);
  }
}

export async function requireFreePort(port: number, serviceName: string): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port} (${serviceName}) is in use. Stop the process that listens on it.`,
    );
  }
  await once(server.close(), 'close');
}
