import { emailAddressSchema } from '@steadykin/domain/account';
import { setStaffAccess } from '../features/account/users';
import { runDatabaseCommand } from '../platform/database/command';

await runDatabaseCommand(async db => {
  const [action, address] = process.argv.slice(2);
  const email = emailAddressSchema.safeParse(address);
  if ((action !== 'grant' && action !== 'revoke') || !email.success) {
    throw new Error('Usage: npm run staff -- grant|revoke EMAIL');
  }
  await setStaffAccess(db, email.data, action === 'grant');
  console.log(`${email.data} is ${action === 'grant' ? 'now' : 'no longer'} staff`);
});
