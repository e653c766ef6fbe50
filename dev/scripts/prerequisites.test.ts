import { once } from 'node:events';
import { createServer } from 'node:net';
import { requireCommand, requireFreePort } from './prerequisites';

test('requireCommand throws the message for a missing command', () => {
  expect(() => requireCommand('rollmap-missing-command', [], 'Install it.')).toThrow('Install it.');
});

test('requireFreePort names a busy port and its service', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();

  const check = requireFreePort(port, 'Metro').finally(() => server.close());

  await expect(check).rejects.toThrow(`Port ${port} (Metro) is in use.`);
});
