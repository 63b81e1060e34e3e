import { debitCall, merchant, newId, proposal, progress } from '../contract/fixtures';
import { startRig, valueOf } from '../contract/rig';

/** Takes the real adapter through everything it does with Adyen, and returns what was exchanged. */
export async function recordAdyenTraffic() {
  const rig = await startRig('upi');
  const { rail, control } = rig;
  try {
    const kept = progress();
    const account = valueOf(await rail.onboard(merchant(), kept));
    await rig.send('kyc_rejected', account);
    valueOf(await rail.onboard(merchant({ name: 'शर्मा किराना' }), kept));
    await rig.send('kyc_approved', account);

    const { terms, mandateRef } = await rig.registered();
    valueOf(await rail.requestApproval({ ...terms, requestId: newId() }, 'intent'));
    valueOf(await rail.requestApproval({ ...terms, requestId: newId() }, 'gpay'));
    await rig.send('approval_failed', mandateRef);
    await rig.send('declined', mandateRef);
    const byIntent = (await rig.send('authorised', mandateRef))[0];

    const mandate = await rig.approved();
    const { paymentRef } = await rail.charge(await rig.notified(mandate));
    for (const type of ['chargeback', 'chargeback_won', 'chargeback'])
      await rig.send(type, paymentRef);
    const money = { account: mandate.account, amountPaise: 100_00 };
    await rail.refund({ ...money, paymentRef, refundId: newId() });
    await rig.send('refund_failed', paymentRef);
    for (const [form, result] of [
      ['qr', 'paid_by_link'],
      ['phonepe', 'link_failed'],
    ]) {
      const call = { ...money, mandateRef, payRequestId: newId(), returnUrl: terms.returnUrl };
      valueOf(await rail.requestPayment(call, form));
      await rig.send(result, mandateRef);
    }
    await control.setBehaviour({ debits: 'fail' });
    await rail.charge(await rig.notified(byIntent));
    const last = await rig.notified(byIntent, { noticeNo: 2 });
    await rig.send('revoked', mandateRef);
    await rail.charge(last);
    await rail.notify(debitCall(byIntent, rig.now(), { noticeNo: 3 }));

    await control.setBehaviour({ mandates: 'refuse', notices: 'refuse' });
    await rail.register(proposal(account, rig.now()));
    await rail.notify(debitCall(mandate, rig.now(), { noticeNo: 2 }));
    valueOf(await rail.findApprovals(mandate));
    valueOf(await rail.cancel(mandate));
    valueOf(await rail.cancel(mandate));
    await rig.providersWith({ ADYEN_API_KEY: 'wrong' }).rails.upi.onboard(merchant(), progress());
    await rig.news();
    return { env: rig.env, exchanges: rig.exchanges, webhooks: rig.webhooks };
  } finally {
    await rig.close();
  }
}
