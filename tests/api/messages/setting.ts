import { beforeEach } from 'vitest';
import { daysBetween } from '../../../domain/calendar';
import { inIndia, settingForFile } from '../collection/setting';

export function messageSetting() {
  const at = settingForFile();
  const sentTo = async (mobile: string) =>
    (await at.server.ledger()).messages.filter(({ to }) => to === mobile);
  function when(sent) {
    const [day, time] = inIndia(sent.at).split(' ');
    return `${daysBetween(at.today, day!)} ${time}`;
  }
  beforeEach(() => at.server.behave({ messages: 'accept' }));
  return Object.assign(at, {
    sentTo,
    /** Each as its day in the test, its time and its words, up to the link. */
    texts: async (mandate) =>
      (await sentTo(mandate.customerMobile)).map(
        (sent) => `${when(sent)} ${sent.text.split(/ See | http/)[0]}`,
      ),
    times: async (mandate) => (await sentTo(mandate.customerMobile)).map(when),
    timeline: async (mandate) =>
      (await at.shop.list(`/mandates/${mandate.id}/timeline`))
        .map(({ cause }) => cause)
        .filter((cause) => cause.includes('text'))
        .toReversed(),
    text: (mandate) => at.shop.post(`/mandates/${mandate.id}/message`),
    pay: (mandate, amountPaise: number) =>
      at.shop.post(`/customers/${mandate.customerId}/payments`, { amountPaise, method: 'cash' }),
  });
}
