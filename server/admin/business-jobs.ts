import { normaliseMobile } from '../../domain/normalise';
import * as field from '../../domain/schemas/fields';
import type { RailName } from '../../domain/vocabulary';
import { type Decision, decideBusiness } from '../actions/accounts/decide-business';
import {
  suspendBusiness,
  unlockBank,
  unsuspendBusiness,
} from '../actions/accounts/oversee-business';
import { unlockSignIn } from '../actions/accounts/sign-in-limits';
import { transferBusiness } from '../actions/accounts/transfer-business';
import { given, type Job } from './job';

const titleOf = ({ name, id }: { name: string; id: string }): string => `${name} (${id})`;

function businessNamed(argument: string | undefined): string {
  const typed = given(argument, '<business>');
  const mobile = normaliseMobile(typed);
  return /^\d{10}$/.test(mobile) ? mobile : typed;
}

function mobileNamed(argument: string | undefined): string {
  const { data } = field.mobile.safeParse(given(argument, '<mobile>'));
  if (!data) throw new Error('<mobile> must be 10 digits that start with 6, 7, 8 or 9.');
  return data;
}

export function deciding(business: string | undefined, rail: RailName, decision: Decision): Job {
  const who = businessNamed(business);
  return async (context) => {
    const decided = await decideBusiness(context, { who, rail }, decision);
    return [`${titleOf(decided)} is ${decision.status} on ${rail}.`];
  };
}

export function suspending(business: string | undefined): Job {
  const who = businessNamed(business);
  return async (context) => [`${titleOf(await suspendBusiness(context, who))} is suspended.`];
}

export function unsuspending(business: string | undefined): Job {
  const who = businessNamed(business);
  return async (context) => [
    `${titleOf(await unsuspendBusiness(context, who))} is no longer suspended.`,
  ];
}

export function unlockingBank(business: string | undefined): Job {
  const who = businessNamed(business);
  return async (context) => {
    const unlocked = await unlockBank(context, who);
    const done = `${titleOf(unlocked)} may enter a new bank account, once.`;
    if (!unlocked.enachMerchantId) return [done];
    return [
      done,
      `eNACH stops when they do. Have Razorpay change the bank account of ${unlocked.enachMerchantId}, then run: admin activate ${unlocked.id} --rail enach`,
    ];
  };
}

export function transferring(business: string | undefined, newMobile: string | undefined): Job {
  const who = businessNamed(business);
  const mobile = mobileNamed(newMobile);
  return async (context) => [
    `${titleOf(await transferBusiness(context, who, mobile))} now belongs to ${mobile}.`,
  ];
}

export function unlockingSignIn(typed: string | undefined): Job {
  const mobile = mobileNamed(typed);
  return async ({ db }) => {
    await unlockSignIn(db, mobile);
    return [`The sign-in limits of ${mobile} are cleared.`];
  };
}
