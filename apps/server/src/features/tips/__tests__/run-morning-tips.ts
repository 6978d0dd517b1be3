// A second server process, which runs the morning tip job when its parent sends a message.
import { once } from 'node:events';
import { startServerOnDatabase } from '../../../../../../test/server/start-server';
import { raiseMorningTips } from '../morning-tip';

const [databaseUrl, now] = process.argv.slice(2);
const server = await startServerOnDatabase(databaseUrl);
server.setNow(now);
process.send!('ready');
await once(process, 'message');
await raiseMorningTips(server.context);
await server.close();
process.exit(0);
