import { createServer } from '@steadykin/server/src/create-server';
import { parseConfig } from '@steadykin/server/src/platform/config';
import { createSmtpMailer } from '@steadykin/server/src/platform/mailer';
import { closeOnSignal } from '@steadykin/server/src/platform/process';

const config = parseConfig(process.env);
// Reports the charge to the test and never answers, so that the process can be killed mid-payment.
const cardProcessor = { chargeCard: request => new Promise(() => process.send!(request)) };
const server = await createServer({
  config,
  services: { mailer: createSmtpMailer(config), cardProcessor },
  runsJobs: false,
});
closeOnSignal(server.close);
process.send!(server.port);
