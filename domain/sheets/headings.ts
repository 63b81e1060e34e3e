// What merchants call their columns, in English and Hindi.
import type { ImportKind, SheetField } from '../batch-words';
import { fold } from './cells';

/** `maybeAmount` is money that is never taken unasked; `unused` is known to be of no use. */
export type Meaning = SheetField | 'maybeAmount' | 'unused';

const anyOf = (words: string): RegExp => new RegExp(`(?:^| )(?:${words.normalize('NFKC')})(?: |$)`);

const NUMBER = '(?:no|nos|num|number|id|नं|नंबर|संख्या|क्रमांक)';
const DATE = '(?:date|dt|दिनांक|तारीख|तारीख़|तिथि)';
const NAME = '(?:names?|naam|नाम)';
const MONEY = 'amount|amt|rupees|rs|inr|rashi|राशि|रकम|रक़म|रुपये';
const CHARGE =
  'maintenance|maint|fees?|rent|emi|instal?lment|subscription|charges?|premium|contribution|price|levy|' +
  'kiraya|शुल्क|फ़?ीस|किराया|किस्त|किश्त|मेंटेनेंस|रखरखाव|चंदा';
const OWED = 'balance|bal|outstanding|pending|dues?|receivable|total|value|बकाया|शेष|बाकी|कुल|देय';
const PLACE =
  'flat|unit|house|room|shop|plot|villa|apartment|apt|door|roll|label|' +
  'फ़?्लैट|मकान|कमरा|दुकान|रोल|लेबल';

type Rules = [Meaning, RegExp][];

// The first rule that fits decides, so "Father's mobile" is a mobile and "Fee due date" a date.
const FIRST: Rules = [
  [
    'unused',
    anyOf('aadh?aa?r|आधार|gstin|pan|pin ?code|sq ?ft|area|type|status|dob|birth|days|limit'),
  ],
  ['unused', /^(?:s|sr|sl|serial|क्र|क्रम)(?: ?(?:no|number|सं|संख्या))?$|^क्रमांक$/],
  ['email', anyOf('e ?mail|mail|ई ?मेल')],
  ['name', anyOf(`contact (?:person|${NAME})`)],
  ['mobile', anyOf(`(?:mobile|mob|phone|ph|cell|contact|whats ?app|tel|telephone)${NUMBER}?`)],
  ['mobile', anyOf('मोबाइल|मोबाईल|मो|फ़?ोन|संपर्क|दूरभाष')],
  ['unused', anyOf('paid|received|rec|recd|payable balance|post dated|cumulative|जमा|प्राप्त')],
];

const PEOPLE: Rules = [
  ['block', anyOf(`(?<!(?:${PLACE}).*)(?:wing|block|tower|building|विंग|ब्लॉक)(?!.*(?:${PLACE}))`)],
  ['unused', anyOf('father|mother|husband|guardian|product|item|bank|office|पिता|माता')],
  ['surname', anyOf('surname|(?:last|family) name|उपनाम')],
  ['unused', anyOf(`(?:customer|client|member|party|student) (?:${NUMBER}|code)`)],
  ['name', anyOf(`${NAME}|owner|customer|party|member|student|tenant|resident|client|particulars`)],
  ['name', anyOf('payer|borrower|ledger|buyer|ग्राहक|सदस्य|मालिक|छात्र|पार्टी|किरायेदार')],
];

const RULES: Record<ImportKind, Rules> = {
  mandates: [
    ...FIRST,
    ['endDate', anyOf(`(?:end|last|अंतिम|समाप्ति) (?:\\S+ )?${DATE}|until|till`)],
    ['startDate', anyOf(`start|starts|starting|from|(?:first|due) (?:\\S+ )?${DATE}|first debit`)],
    ['startDate', anyOf(`शुरू|शुरुआत|प्रारंभ|आरंभ|(?:पहली|देय) (?:\\S+ )?${DATE}`)],
    ['unused', anyOf(DATE)],
    ['frequency', anyOf('frequency|mode|cycle|how often|आवृत्ति')],
    ['totalDebits', anyOf('instal?lments|emis|debits|months|tenure|किस्तें|किस्तों|किश्तें|महीने')],
    ['label', anyOf(`(?:loan|account|invoice|bill|ref|admission) ${NUMBER}`)],
    ['maybeAmount', anyOf(`${OWED}|loan|arrears?|deposit|advance|penalty|late|paise|previous`)],
    ['amountPaise', anyOf(`${MONEY}|${CHARGE}|monthly|मासिक`)],
    ...PEOPLE,
    ['label', anyOf(`(?:${PLACE})${NUMBER}?`)],
  ],
  bills: [
    ...FIRST,
    ['date', anyOf(`due (?:on|by|${DATE})|(?:payment|debit|देय|भुगतान|अंतिम) (?:की )?${DATE}|^due$`)],
    ['unused', anyOf(DATE)],
    ['maybeAmount', anyOf('opening|paise|tax|taxable|gst|discount')],
    ['amountPaise', anyOf(`${MONEY}|${CHARGE}|${OWED}`)],
    ...PEOPLE,
    ['mandateLabel', anyOf(`(?:${PLACE})${NUMBER}?`)],
    ['label', anyOf(`(?:invoice|inv|bill|ref|reference|voucher|vch)${NUMBER}?|बिल|चालान|इनवॉइस`)],
    ['label', new RegExp(`^${NUMBER}$`)],
  ],
};

/** A title or a note may hold the same words, but is longer. */
const MAX_HEADING_LENGTH = 60;

export function meaningOf(kind: ImportKind, heading: string): Meaning | null {
  if (heading.length > MAX_HEADING_LENGTH) return null;
  const words = fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2'));
  return RULES[kind].find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
