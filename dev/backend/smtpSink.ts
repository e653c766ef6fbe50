import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './emulatorConfig';
import { saveMessage } from './mailbox';

interface SmtpSink {
  url: string;
  stopServer(): Promise<void>;
}

/** Stores messages in the mailbox and delivers none. Rejects recipients in `.invalid`. */
export async function startSmtpSink(onMessage?: (recipient: string) => void): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error(`unknown recipient ${address}`) : null);
    },
    onData(stream, { envelope }, callback) {
      const [{ address }] = envelope.rcptTo;
      text(stream)
        .then(message => {
          saveMessage(address, message);
          onMessage?.(address);
        })
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', error => console.error(`SMTP sink: ${error.message}`));
  const server = smtpServer.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `smtp://${LOOPBACK_HOST}:${port}?requireTLS=false`,
    stopServer: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
