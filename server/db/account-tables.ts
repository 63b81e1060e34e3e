import type { Generated, Selectable } from 'kysely';
import type { RailDetails } from '../../domain/rail-events';
import type { EnachApplication } from '../../domain/schemas/accounts';
import type {
  BusinessCategory,
  BusinessStatus,
  EnachStatus,
  FeedbackCategory,
  Language,
  RailName,
} from '../../domain/vocabulary';

export interface OwnerRow {
  id: string;
  mobile: string;
}

interface BusinessTable {
  id: string;
  ownerUid: string;
  name: string;
  category: BusinessCategory;
  pan: string;
  bankIfsc: string;
  bankAccountMasked: string;
  /** A keyed hash, by which the number is recognised when it is typed again. */
  bankAccountHash: string;
  providerMerchantId: string | null;
  status: BusinessStatus;
  rejectionReason: string | null;
  /** The time of the newest verdict, so that an older verdict never undoes it. */
  verdictAt: Date | null;
  enachMerchantId: string | null;
  enachStatus: EnachStatus;
  enachRejectionReason: string | null;
  enachVerdictAt: Date | null;
  language: Language;
  autoRetry: boolean;
  reminders: Generated<boolean>;
  /** The operator's hold, which no provider's verdict lifts. */
  suspended: Generated<boolean>;
  /** The operator lets the owner change the bank account, once. */
  bankUnlocked: Generated<boolean>;
  /** The bank account changed, and Razorpay may still pay out to the old one. */
  enachAwaitsBank: Generated<boolean>;
  enachApplication: EnachApplication | null;
  createdAt: Date;
}

export type BusinessRow = Selectable<BusinessTable>;

/** Where a business keeps its standing on each rail. */
export const VERDICT_COLUMNS = {
  upi: {
    account: 'providerMerchantId',
    status: 'status',
    reason: 'rejectionReason',
    at: 'verdictAt',
  },
  enach: {
    account: 'enachMerchantId',
    status: 'enachStatus',
    reason: 'enachRejectionReason',
    at: 'enachVerdictAt',
  },
} as const;

export interface CustomerRow {
  id: string;
  businessId: string;
  name: string;
  /** That of the name, and written with it. */
  searchText: string;
  mobile: string;
  upiId: string | null;
  email: string | null;
  notes: string | null;
  /** When they were added, or last given a mandate. */
  lastUsedAt: Date;
  deletedAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
}

export interface AccountTables {
  owners: OwnerRow;
  businesses: BusinessTable;
  onboardings: { ownerUid: string; rail: RailName; progress: RailDetails };
  customers: CustomerRow;
  feedback: {
    id: string;
    businessId: string;
    category: FeedbackCategory;
    text: string;
    createdAt: Date;
  };
  /** One row. `secret` stands in for the SECRET setting, in sandbox mode only. */
  installation: { mode: 'sandbox' | 'live'; secret: string | null };

  // These expire in real time, whatever the sandbox's clock says.
  signInCodes: { mobile: string; asker: string; codeHash: string; expiresAt: Date };
  knownPhones: { mobile: string; tokenHash: string; expiresAt: Date };
  sessions: { tokenHash: string; ownerUid: string; expiresAt: Date };
  tryCounts: { name: string; tries: number; expiresAt: Date };
  locks: { name: string; holder: string; expiresAt: Date };
  idempotencyKeys: {
    ownerUid: string;
    key: string;
    requestHash: string;
    /** Null until the request has a definite answer. */
    status: number | null;
    body: string | null;
    expiresAt: Date;
  };
}
