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
  providerMerchantId: string | null;
  status: BusinessStatus;
  rejectionReason: string | null;
  /** The time of the newest verdict or submission, so that an older verdict never undoes it. */
  verdictAt: Date | null;
  enachMerchantId: string | null;
  enachStatus: EnachStatus;
  enachRejectionReason: string | null;
  enachVerdictAt: Date | null;
  language: Language;
  autoRetry: boolean;
  createdAt: Date;
}

export interface CustomerRow {
  id: string;
  businessId: string;
  name: string;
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
}
