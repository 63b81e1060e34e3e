import type { Limits } from './schemas/term-changes';

/** Every error that the API gives, by its stable code, with its English wording. */
export const PROBLEMS = {
  // 422: something typed or sent is wrong.
  required: 'This is needed.',
  invalid_value: 'This value is not valid.',
  malformed_request: 'The request could not be read.',
  too_long: 'This is too long.',
  invalid_characters: 'This has characters that cannot be saved.',
  invalid_mobile: 'Enter a 10-digit mobile number that starts with 6, 7, 8 or 9.',
  invalid_code: 'Enter the 6-digit code.',
  wrong_code: 'That code is wrong or has expired.',
  invalid_pan: 'A PAN has 5 letters, 4 digits and a letter, like ABCPE1234F.',
  impossible_pan: 'Check the PAN card: the fourth letter is P, C, F, H, A, T, B, L, J or G.',
  personal_pan_needed: "Enter the owner's own PAN. Its fourth letter is P.",
  invalid_ifsc: 'An IFSC has 4 letters, a zero and 6 letters or digits, like HDFC0001234.',
  invalid_account: 'An account number has 9 to 18 digits.',
  account_mismatch: 'This is not the account that the business was set up with.',
  accounts_differ: 'The two account numbers are not the same.',
  invalid_upi_id: 'A UPI ID looks like name@bank.',
  invalid_email: 'Enter an email address like name@example.com.',
  invalid_postal_code: 'A PIN code has 6 digits.',
  name_too_short: 'Enter the full name, with at least 4 letters.',
  terms_not_accepted: 'Accept the terms to go on.',
  feedback_length: 'Write between 10 and 1,000 characters.',
  invalid_date: 'Enter a real date.',
  invalid_cursor: 'That page marker is not valid.',
  invalid_amount: 'Enter an amount in rupees, with at most two decimals.',
  amount_too_small: 'The smallest amount is ₹1.',
  amount_too_large: 'The largest amount is ₹10,00,000.',
  amount_above_upi_limit: 'UPI Autopay allows up to ₹1,00,000. Use eNACH for more.',
  amount_above_maximum: "This is more than the mandate's maximum.",
  maximum_below_amount: 'The maximum cannot be less than the instalment.',
  last_amount_too_large: 'The last instalment cannot be more than the others.',
  needs_instalments: 'This is only for a fixed amount that is paid in instalments.',
  amount_below_paid: 'This is less than has been paid on the debit already.',
  date_too_early: 'This is too early: the customer must get notice first.',
  date_not_later: 'A debit can move only to a later date.',
  date_not_future: 'Enter a day after today.',
  nothing_to_change: 'Give a new amount or a new date.',
  start_too_early: 'This is too early: the customer must get notice before the first debit.',
  end_before_start: 'The end date is before the start date.',
  end_date_or_count: 'Give either an end date or the number of debits.',
  one_time_has_one_debit: 'A one-time mandate has exactly one debit.',
  invalid_count: 'Enter a whole number of debits, 1 or more.',
  too_many_debits: 'A mandate can have at most 730 debits.',
  too_many_years: 'A mandate must end within 30 years.',
  email_needed: "eNACH needs the customer's email address.",
  exceeds_outstanding: 'This is more than is outstanding.',
  amount_not_positive: 'Enter an amount above zero.',
  date_in_future: 'Enter today or an earlier day.',
  not_this_customers: 'This belongs to another customer.',
  other_customer: 'The old mandate belongs to another customer.',
  file_too_large: 'This file is larger than 10 MB. Split it, or remove its pictures.',
  too_many_rows: 'At most 10,000 rows can be done at once. Split them into parts.',
  file_unpacks_too_large: 'This file holds too much to open. Copy the rows into a new file.',
  file_too_slow: 'This file took too long to read. Copy the rows into a new file.',
  file_locked: 'This file is locked by a password. Save a copy without one.',
  not_a_spreadsheet: 'This is not a spreadsheet, or it is damaged. Choose an Excel or CSV file.',
  no_table: 'No rows were found. The sheet needs a row for each customer or bill, in columns.',
  not_in_file: 'The file has no such sheet or column, or has two by that name.',
  column_needed: 'Choose the column that holds this.',
  mobile_rounded: 'The spreadsheet rounded this number and lost its digits. Type it again.',
  date_order_unclear: 'Some dates in this column have the month first. Say which comes first.',
  duplicate_row: 'This repeats an earlier row. Give it its own label, or leave it out.',
  invalid_percent:
    'Enter a percentage such as 10 or 7.5: a rise of up to 1,000, or a cut below 100.',
  figure_or_percent: 'Give either a new amount or a percentage.',
  party_not_found: 'No live mandate has this mobile, label or name.',
  party_unclear: 'It is not clear which mandate this bill is for. Choose it.',

  // 409: right input, wrong moment.
  changed_elsewhere: 'This was changed on another phone. Check it, and try again.',
  business_needed: 'Set up your business first.',
  business_exists: 'Your business is already set up.',
  kyc_not_approved: 'Mandates can be created once your business is approved.',
  bank_details_locked: 'The PAN and bank account can be changed only through support.',
  enach_not_active: 'Turn on eNACH first.',
  enach_already_started: 'eNACH is already on, or under review.',
  rail_unavailable: 'This way of collecting is not available.',
  customer_has_mandate:
    'This customer has a mandate that is pending, active or paused. Cancel it first.',
  customer_has_debit: 'A debit of this customer is with the bank. Wait for its result.',
  wrong_mandate_status: "The mandate's status does not allow this.",
  not_a_draft: 'This mandate is no longer a draft, so it cannot be edited or deleted.',
  draft_changed: 'This draft was edited while it was being sent. Check it and send it again.',
  wrong_debit_status: "The debit's status does not allow this.",
  debit_processing: 'A debit is with the bank and cannot be recalled. Wait for its result.',
  mandate_not_active: 'The mandate is not active.',
  not_variable: 'Collect now is for variable-amount mandates. On this one, give the bill a label.',
  period_already_collected: 'This period already has a debit.',
  no_room_in_period: 'This would take the period above the maximum that the customer approved.',
  label_used: 'This mandate already has a bill with this label.',
  too_many_bills: 'A mandate can have at most 1,000 bills. Send a new mandate.',
  debit_paid: 'This debit is paid, so it cannot be changed.',
  debit_being_paid: 'The customer is paying this debit from their link. Wait for the result.',
  no_debits_left: 'No instalment is left to change.',
  not_fixed: 'A variable mandate has no instalments. Change one of its debits.',
  notices_exhausted:
    'UPI allows this mandate no more retries, bills or changes. Collect another way and record it.',
  past_validity: 'The mandate ends before this debit could run.',
  attempts_exhausted: 'All 3 attempts have been used.',
  collection_held: 'Collection is on hold, so nothing can be debited now.',
  payments_unchecked:
    'This may already be paid. Support is still checking payments after a restore, so retry later.',
  retry_booked: 'A retry is already booked.',
  nothing_owed: 'Nothing is owed on the old mandate.',
  charged_back: "The customer's bank took this payment back, so it cannot be debited again.",
  nothing_to_debit: 'Less than ₹1 is left, which cannot be debited.',
  dues_on_old_mandate: 'Until this mandate is approved, its dues are on the old one.',
  nothing_to_write_off: 'There is nothing to write off.',
  nothing_to_restore: 'A pause has skipped no debit here.',
  cannot_undo: 'Only a recorded payment, a skip or a write-off can be undone.',
  already_undone: 'This has already been undone.',
  nothing_to_refund: 'Only an overpayment that came by autopay or pay link can be refunded.',
  refund_too_small: 'eNACH cannot refund under ₹1. Give it back by hand, or undo your own entry.',
  dues_changed:
    'What is unpaid on the old mandate has just changed. Check the amounts and send again.',
  already_replaced: 'These dues have moved to a new mandate.',
  nothing_failed: 'This mandate has no failed debit.',
  messages_unavailable:
    'This server is not set up to send SMS to customers. Share the link instead.',
  nothing_to_tell: 'This mandate is not waiting for approval, and has nothing overdue to pay.',
  told_recently: 'This customer was texted about this in the last three days.',
  daily_messages_used: "Today's limit of SMS is used up, for this number or for your business.",
  batch_started: 'This has started, and can no longer be changed.',
  not_an_import: 'Only an imported sheet can be changed this way.',
  too_many_batches: 'Three lists are being worked through. Wait for one to finish.',
  idempotency_key_reused: 'This request key was already used for something else.',
  request_in_progress: 'This request is still being handled.',

  unauthorised: 'Sign in again.',
  not_found: 'Not found.',
  too_large: 'The request is too large.',
  too_many_requests: 'Too many tries. Wait a little and try again.',
  code_spent: 'That code was tried too often and no longer works. Ask for a new one.',
  sms_refused: 'The SMS could not be sent to this number. Check it, and try again.',
  sms_unavailable: 'We cannot send SMS just now. Try again in a few minutes.',
  provider_refused: 'The payment provider refused.',
  provider_unreachable: 'The payment provider could not be reached. Try again.',
  clock_in_doubt: "Collection is on hold while the server's clock is checked. Try again later.",
  internal_error: 'Something went wrong on our side. Try again.',
} as const;

export type ProblemCode = keyof typeof PROBLEMS;

export interface FieldProblem {
  field: string;
  code: ProblemCode;
}

export function isProblemCode(text: string): text is ProblemCode {
  // Object.hasOwn is newer than the oldest phones that the app is built for.
  return Object.prototype.hasOwnProperty.call(PROBLEMS, text);
}

/** A request that the rules do not allow. With `field`, the input is at fault; without, the moment. */
export class Refusal extends Error {
  readonly code: ProblemCode;
  readonly field: string | undefined;

  constructor(code: ProblemCode, field?: string, message: string = PROBLEMS[code]) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

/** A refusal that says what would have been accepted. `advice` says the same in words. */
export class PastLimit extends Refusal {
  readonly limits: Limits;

  constructor(code: ProblemCode, field: string | undefined, limits: Limits, advice: string) {
    super(code, field, `${PROBLEMS[code]} ${advice}`);
    this.limits = limits;
  }
}

/** Runs a rule, and gives its refusal instead of throwing it. */
export function refusalOf(rule: () => unknown): Refusal | null {
  try {
    rule();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
