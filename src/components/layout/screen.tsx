import { IonContent } from '@ionic/react';
import { arrowBackSharp } from 'ionicons/icons';
import { createContext, type ReactNode, useEffect, useRef, useState } from 'react';
import { IconButton } from '../controls/button';
import { lazyPart } from '../lazy-part';
import { useDelayed } from '../use-delayed';
import { useTranslation } from '../wording/use-translation';

/** The element that scrolls the screen, for lists that draw only the rows in view. */
export const Scroller = createContext<HTMLElement | null>(null);

/** Android's own button presses it too. */
function BackArrow({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <span className="back-arrow">
      <IconButton label={t('common.back')} icon={arrowBackSharp} onClick={() => onBack()} />
    </span>
  );
}

// A screen whose gesture cannot be fetched is still worth showing.
const PullToRefresh = lazyPart(() =>
  import('./pull-to-refresh').then(
    (module) => module.PullToRefresh,
    () => () => null,
  ),
);
const PULL_READY_AFTER_MS = 600;

/** Nobody pulls a screen as it appears, so its code and its gesture wait until it has. */
function LatePullToRefresh({ onRefresh }: { onRefresh: () => Promise<unknown> }): ReactNode {
  return useDelayed(true, PULL_READY_AFTER_MS, false) && <PullToRefresh onRefresh={onRefresh} />;
}

interface ScreenProps {
  title: string;
  onBack?: () => void;
  headerEnd?: ReactNode;
  /** Stays under the title while the rest scrolls. */
  tools?: ReactNode;
  /** When this changes the content is another, and starts at its top. */
  scrollKey?: string;
  onRefresh?: () => Promise<unknown>;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactNode {
  const { title, onBack, headerEnd, tools, scrollKey, onRefresh, footer, children } = props;
  const content = useRef<HTMLIonContentElement>(null);
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  useEffect(() => void content.current?.getScrollElement().then(setScroller), []);
  const [scrolled, setScrolled] = useState(false);
  useEffect(() => {
    const follow = (): void => setScrolled((scroller?.scrollTop ?? 0) > 0);
    scroller?.addEventListener('scroll', follow, { passive: true });
    return () => scroller?.removeEventListener('scroll', follow);
  }, [scroller]);
  useEffect(() => {
    if (scrollKey !== undefined) scroller?.scrollTo(0, 0);
  }, [scroller, scrollKey]);

  return (
    <>
      <header data-scrolled={String(scrolled)}>
        <div className={`column top-bar ${onBack ? 'pushed' : ''}`}>
          {onBack && <BackArrow onBack={onBack} />}
          <h1 className="grow one-line">{title}</h1>
          {headerEnd}
        </div>
        {tools && <div className="column tools">{tools}</div>}
      </header>
      <IonContent ref={content}>
        {onRefresh && <LatePullToRefresh onRefresh={onRefresh} />}
        <div className="column stack screen-body">
          <Scroller value={scroller}>{children}</Scroller>
        </div>
      </IonContent>
      {footer && <footer>{footer}</footer>}
    </>
  );
}
