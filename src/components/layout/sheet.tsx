import { IonModal } from '@ionic/react';
import { close } from 'ionicons/icons';
import { type ReactNode, useRef, useState } from 'react';
import { IconButton } from '../controls/button';
import { useTranslation } from '../wording/use-translation';

interface SheetProps {
  title: string;
  open: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A field that was chosen while the sheet slid in keeps the typing. */
function focusFirstField(body: HTMLElement | null): void {
  if (body?.contains(document.activeElement)) return;
  body?.querySelector<HTMLElement>('form input')?.focus();
}

export function Sheet({ title, open, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const body = useRef<HTMLDivElement>(null);
  // A screen has up to eight sheets, and each of Ionic's takes time to make even while it is closed.
  const [wasOpened, setWasOpened] = useState(open);
  if (open && !wasOpened) setWasOpened(true);
  if (!wasOpened) return null;
  return (
    <IonModal
      className="sheet"
      aria-label={title}
      isOpen={open}
      onDidPresent={() => focusFirstField(body.current)}
      onDidDismiss={onClose}
    >
      <div className="sheet-frame">
        <div className="column top-bar">
          <h2 className="grow">{title}</h2>
          <IconButton label={t('common.close')} icon={close} onClick={onClose} />
        </div>
        <div ref={body} className="column stack sheet-body">
          {children}
        </div>
      </div>
    </IonModal>
  );
}
