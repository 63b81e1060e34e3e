import { QRCodeSVG } from 'qrcode.react';
import type { ReactNode } from 'react';

/** Black on white with its quiet margin in both themes, which is what scanners expect. */
export function QrCode({ value, label }: { value: string; label: string }): ReactNode {
  return <QRCodeSVG className="qr" value={value} title={label} level="M" marginSize={3} />;
}
