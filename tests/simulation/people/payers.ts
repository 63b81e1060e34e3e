import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../sandbox/time';
import { requestApproval } from '../../../server/actions/mandates/request-approval';
import { ENDED } from '../oracle/rulebook';

const ANSWERS = [...Array(20).fill('approve'), 'twice', 'twice', 'decline', 'ignore', 'late'];
const REVOKE_CHANCE = 0.12;

export function startPayers(world, servers) {
  const { random, scheduler, sandbox, theirs, news } = world;

  function tell(type, { row }) {
    const isEnach = row.rail === 'enach';
    sandbox.setBehaviour({
      bankDelayHours: isEnach ? random.pick([0, 0, 0, 0, 2, 2, 30]) : 0,
      tokenWebhooks: isEnach && world.strikes('withheldToken') ? 'withhold' : 'send',
    });
    sandbox.sendEvent({ type, providerRef: row.provider_mandate_ref });
  }

  function answer(mandate, choice) {
    if (choice === 'decline') return tell('declined', mandate);
    if (ENDED.includes(mandate.row.status)) world.hit('approval after the end');
    tell('authorised', mandate);
    if (choice !== 'twice') return;
    world.hit('second approval');
    scheduler.after(random.pick([0, MINUTE_MS]), () => tell('authorised', mandate));
  }

  function openLink(mandate, choice) {
    if (mandate.terms.rail === 'enach') {
      const isOpen = sandbox.link(mandate.row.provider_mandate_ref).state === 'issued';
      return isOpen && answer(mandate, choice);
    }
    servers.run(async (context) => {
      await requestApproval(
        context,
        mandate.business.id,
        mandate.id,
        random.pick(['qr', 'intent']),
      );
      const thinkingMs = choice === 'late' ? 4 * MINUTE_MS : random.between(0, MINUTE_MS);
      scheduler.after(thinkingMs, () => answer(mandate, choice));
    });
  }

  function revoke(mandate) {
    if (theirs.liveTokensOf(mandate.row.provider_mandate_ref).length > 0) tell('revoked', mandate);
  }

  news.on('mandate pending_authorisation', (mandate) => {
    const choice = random.pick(ANSWERS);
    if (choice === 'ignore') return;
    const soonMs = random.pick([MINUTE_MS, MINUTE_MS, random.between(0, 4 * HOUR_MS)]);
    const delayMs = choice === 'late' ? DAY_MS - MINUTE_MS : soonMs;
    scheduler.after(delayMs, () => openLink(mandate, choice));
    if (!random.chance(REVOKE_CHANCE)) return;
    const keptMs = random.chance(0.2) ? 2 * MINUTE_MS : random.between(0, 40 * DAY_MS);
    scheduler.after(delayMs + keptMs, () => revoke(mandate));
  });
}
