// The second of two quick taps lands on whatever the first put there: the next row, the opposite
// button, a question's Yes. So an unseen shield covers the spot that was tapped, on every screen.

/** Longer than a double tap, and shorter than reading something new and deciding on it. */
const CALM_MS = 500;
/** How long after a tap, or the end of its work, a change at that spot raises the shield again. */
const WATCH_MS = 2000;
/** A frozen screen shows nothing new, so a slow frame counts as no longer than this. */
const LONGEST_FRAME_MS = 100;
/** A thumb that taps twice does not hit the same pixel. */
const RADIUS_PX = 32;

/** Text fields are left out: a double tap there selects a word. */
const CONTROLS = 'button, a, label, summary, ion-backdrop';

interface Spot {
  x: number;
  y: number;
}

const isControl = (target: EventTarget): boolean =>
  target instanceof Element && target.matches(CONTROLS);

const isUnshielded = (target: EventTarget): boolean =>
  target instanceof Element && target.hasAttribute('data-unshielded');

function controlAt({ x, y }: Spot, shield: Element): Element | null | undefined {
  return document
    .elementsFromPoint(x, y)
    .find((element) => element !== shield)
    ?.closest(CONTROLS);
}

/** Keeps the shield over a spot until what lies there has been still. Returns a way to stop. */
function cover(spot: Spot, shield: HTMLElement): () => void {
  let seen: { control?: Element | null; words?: string | null } = {};
  let [calmMs, watchedMs, lastFrameAt] = [0, 0, performance.now()];

  function look(): void {
    const passedMs = Math.min(performance.now() - lastFrameAt, LONGEST_FRAME_MS);
    lastFrameAt = performance.now();
    const control = controlAt(spot, shield);
    const words = control?.textContent;
    const isNew = !!control && (control !== seen.control || words !== seen.words);
    const isWorking = control?.getAttribute('aria-disabled') === 'true';
    seen = { control, words };
    calmMs = isNew ? 0 : calmMs + passedMs;
    watchedMs = isWorking ? 0 : watchedMs + passedMs;
    shield.hidden = calmMs >= CALM_MS;
    if (watchedMs < WATCH_MS || !shield.hidden) frame = requestAnimationFrame(look);
  }

  shield.style.clipPath = `circle(${RADIUS_PX}px at ${spot.x}px ${spot.y}px)`;
  shield.hidden = false;
  let frame = requestAnimationFrame(look);
  return () => {
    cancelAnimationFrame(frame);
    shield.hidden = true;
  };
}

export function startTapShield(): void {
  const shield = Object.assign(document.createElement('div'), { id: 'tap-shield', hidden: true });
  document.body.append(shield);
  let uncover: (() => void) | undefined;

  function coverTap({ clientX: x, clientY: y }: MouseEvent): void {
    uncover?.();
    uncover = cover({ x, y }, shield);
  }

  // The keyboard stays open on the field that the first tap chose.
  shield.addEventListener('mousedown', (event) => event.preventDefault());
  addEventListener(
    'pointerdown',
    (event) => (event.target === shield ? coverTap(event) : uncover?.()),
    true,
  );
  addEventListener(
    'click',
    (event) => {
      const isByKeyboard = event.detail === 0;
      const path = event.composedPath();
      if (!isByKeyboard && path.some(isControl) && !path.some(isUnshielded)) coverTap(event);
    },
    true,
  );
}
