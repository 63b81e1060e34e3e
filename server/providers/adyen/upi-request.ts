import { later } from '../../../domain/calendar';
import { REQUEST_LIFE_MS, type UpiRequest } from '../../../domain/upi';

/** It becomes a link on the payer's page, so it must open a UPI app and nothing else. */
const UPI_URI = /^(?!javascript:|data:|vbscript:|file:|blob:|http:)[a-z][a-z0-9+.-]*:\/\/\S/i;
/** A PNG file in base64 always starts so. */
const PNG = /^(?:data:image\/png;base64,)?(iVBORw0KGgo[A-Za-z0-9+/]+={0,2})$/;

export interface Action {
  /** Adyen's guides show it both as the text to encode and as a finished image. */
  qrCodeData?: string;
  url?: string;
  expiresAt?: string;
}

/** Null where the action holds nothing that a payer could use. */
export function readUpiRequest(action: Action, now: Date): UpiRequest | null {
  const stated = new Date(action.expiresAt ?? NaN);
  const expiresAt = stated > now ? stated : later(now, REQUEST_LIFE_MS);
  const uri = [action.qrCodeData, action.url].find((text) => UPI_URI.test(String(text)));
  if (uri) return { uri: String(uri), qrImage: null, expiresAt };
  const png = PNG.exec(String(action.qrCodeData))?.[1];
  return png ? { uri: null, qrImage: `data:image/png;base64,${png}`, expiresAt } : null;
}
