import { reconcile } from '../../server/actions/holds/reconcile';
import { extentOfReceived, readAdyenReport } from '../../server/providers/adyen/report';
import type { TestServer } from './server';

/** With the sandbox's report of payments received, as it is now. */
export async function reconcileWithReport(server: TestServer) {
  const file = Buffer.from((await server.call('GET', '/test/adyen-report')).body);
  const { accounts, rows } = extentOfReceived(file);
  const coverage = [{ report: 'received' as const, accounts, allAccounts: false, ...rows! }];
  return reconcile(server.context, { payments: readAdyenReport(file), coverage });
}
