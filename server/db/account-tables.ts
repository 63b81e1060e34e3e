import type { RailDetails } from '../../domain/rail-events';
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

export interface BusinessRow {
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
  createdAt: Date;
}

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
  searchText?: string;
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
  businesses: BusinessRow;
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
  signInCodes: { mobile: string; codeHash: string; tries: number; expiresAt: Date };
  sessions: { tokenHash: string; ownerUid: string; expiresAt: Date };
  tryCounts: { name: string; tries: number; expiresAt: Date };
  leases: { name: string; holder: string; expiresAt: Date };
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
