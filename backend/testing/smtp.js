import { text as readText } from 'node:stream/consumers';
import { after } from 'node:test';
import { SMTPServer } from 'smtp-server';

function parse(raw, envelope) {
  const [head, ...body] = raw.split('\r\n\r\n');
  return {
    to: envelope.rcptTo.map(({ address }) => address),
    head,
    subject: /^Subject: (.*)$/m.exec(head)[1],
    // Quoted-printable breaks long lines.
    text: body.join('\r\n\r\n').replaceAll('=\r\n', ''),
  };
}

/**
 * A real SMTP server on loopback that keeps what it `received`. Set `greet` to change how it
 * answers a connection: it is given a callback, to call with an error, or late.
 */
export async function startMailServer() {
  const mail = { received: [], greet: (accept) => accept() };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 10,
    onConnect: (_session, accept) => mail.greet(accept),
    async onData(stream, { envelope }, done) {
      mail.received.push(parse(await readText(stream), envelope));
      done();
    },
  });
  const listen = (port) => new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
  await listen(0);
  after(() => new Promise((resolve) => server.close(resolve)));
  return Object.assign(mail, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    to: (address) => mail.received.filter((message) => message.to.includes(address)),
  });
}
