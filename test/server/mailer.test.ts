import { SMTPServer } from 'smtp-server';

import { listenOnLoopback } from './support/network';
import { outcomeOf } from './support/shops';
import { resetCodeMail } from '../../server/src/accounts/password-reset';
import { createSmtpMailer } from '../../server/src/mailer';

test.each([
  [true, 'ETLS'],
  [false, 'ok'],
])(
  'with requireTLS %s, mail to a server that cannot encrypt gives %s',
  async (requireTLS, outcome) => {
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
    });
    const url = `smtp://127.0.0.1:${await listenOnLoopback(smtp.server)}`;
    const send = createSmtpMailer({ url, from: 'help@example.test', requireTLS });
    const result = await outcomeOf(send(resetCodeMail('nimal@example.test', '12345678')));
    await new Promise((closed) => smtp.close(closed));
    expect(result).toBe(outcome);
  },
);
