import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocate, sumOutstanding } from './allocation';
import { addDays } from './calendar';
import { sumPaise } from './money';

const someDues = fc
  .array(fc.tuple(fc.nat(400), fc.integer({ min: 1, max: 10_000_00 }), fc.boolean()))
  .map((rows) =>
    rows.map(([days, outstandingPaise, holdsDues], index) => ({
      id: String(index),
      scheduledDate: addDays('2040-01-01', days),
      outstandingPaise,
      holdsDues,
    })),
  );

test('every paisa goes to one due, and to none while an older one is left owing', () => {
  const property = fc.property(someDues, fc.nat(50_000_00), (dues, amountPaise) => {
    const shares = allocate(dues, amountPaise);
    expect(sumPaise(shares)).toBe(Math.min(amountPaise, sumOutstanding(dues)));
    const cleared = new Map(shares.map((share) => [share.due, share.amountPaise]));
    for (const { due, amountPaise: sharePaise } of shares) {
      expect(sharePaise).toBeLessThanOrEqual(due.outstandingPaise);
      const before = dues.filter((other) =>
        other.holdsDues === due.holdsDues
          ? other.scheduledDate < due.scheduledDate
          : other.holdsDues,
      );
      for (const other of before) expect(cleared.get(other)).toBe(other.outstandingPaise);
    }
  });
  fc.assert(property, { seed: 1 });
});
