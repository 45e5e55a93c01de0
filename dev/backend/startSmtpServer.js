import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { EPHEMERAL_PORT, LOOPBACK_HOST } from './ports';

const CODE_PATTERN = /\b\d{6}\b/;

/**
 * Starts an SMTP server on an ephemeral loopback port. It relays nothing.
 * @param {(mail: { recipient: string, subject: string, code: string }) => void} onMail
 */
export async function startSmtpServer(onMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text = '' }) => {
        const [{ address }] = session.envelope.rcptTo;
        onMail({ recipient: address, subject, code: text.match(CODE_PATTERN)?.[0] });
        callback();
      }, callback);
    },
  });
  // Without a listener, a client that disconnects during a message would crash this process.
  smtpServer.on('error', (error) => console.error(`SMTP server error: ${error.message}`));
  const listener = smtpServer.listen(EPHEMERAL_PORT, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    port: listener.address().port,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
