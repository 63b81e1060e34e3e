import { ellipsisVertical } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { IconButton } from '../components/controls/button';
import { Icon } from '../components/controls/icon';
import { Sheet } from '../components/layout/sheet';
import { useTranslation } from '../components/wording/use-translation';
import { useOffline } from '../store/api/connection';
import { usePageShown } from '../store/navigation/page-shown';

export interface MenuItem {
  label: string;
  icon: string;
  onChoose: () => void;
  danger?: boolean;
  /** It changes nothing on the server, so it can be chosen offline. */
  readsOnly?: boolean;
}

interface HeaderMenuProps {
  /** Whom or what the items act on. */
  title: string;
  items: (MenuItem | false)[];
}

/** What is rare or final, out of the thumb's way. For a screen's `headerEnd`. */
export function HeaderMenu({ title, items }: HeaderMenuProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = usePageShown();
  const offline = useOffline();
  const offered = items.filter((item) => item !== false);

  function choose({ onChoose }: MenuItem): void {
    setOpen(false);
    onChoose();
  }

  return (
    <>
      <Sheet
        title={title}
        open={open && shown && offered.length > 0}
        onClose={() => setOpen(false)}
      >
        <div className="card rows">
          {offered.map((item) => (
            <button
              key={item.label}
              type="button"
              className={`row menu-item ${item.danger ? 'text-bad' : ''}`}
              disabled={offline && !item.readsOnly}
              onClick={() => choose(item)}
            >
              <Icon icon={item.icon} />
              <span className="row-title grow">{item.label}</span>
            </button>
          ))}
        </div>
        {offline && <p className="quiet centred">{t('connection.needed')}</p>}
      </Sheet>
      {offered.length > 0 && (
        <IconButton
          label={t('common.menu')}
          icon={ellipsisVertical}
          onClick={() => setOpen(true)}
        />
      )}
    </>
  );
}
