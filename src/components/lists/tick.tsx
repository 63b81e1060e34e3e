import type { ReactNode } from 'react';

interface TickProps {
  label: string;
  checked: boolean;
  onChange: () => void;
  /** What lies beside the box. A tap on it ticks too. */
  children?: ReactNode;
}

/** Nothing moves when a box is ticked, so the next one takes a tap at once. */
export function Tick({ label, checked, onChange, children }: TickProps): ReactNode {
  return (
    <label className="tick" data-unshielded>
      <input type="checkbox" aria-label={label} checked={checked} onChange={onChange} />
      {children && (
        <span className="grow" inert>
          {children}
        </span>
      )}
    </label>
  );
}
