.figures {
  --bad: var(--on-panel-bad);
  position: relative;
  overflow: hidden;
  border-radius: var(--radius);
  background: var(--panel);
  color: var(--on-panel-quiet);
  font-size: 0.875rem;
}

.figures .amount:not(.text-bad) {
  color: var(--on-panel);
}

.figure {
  display: flex;
  flex-wrap: wrap;
  align-content: center;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 8px;
  width: 100%;
  min-height: 44px;
  padding: 4px var(--gutter);
}

.figure .amount {
  max-width: 100%;
}

.figure-name .icon {
  margin-inline-start: 2px;
  font-size: 0.75rem;
  vertical-align: -1px;
}

.figure:active {
  background: rgb(255 255 255 / 10%);
}

.figures :focus-visible {
  outline-color: var(--on-panel);
  outline-offset: -4px;
}

.figure.collected {
  justify-content: start;
  padding-block: 12px 0;
}

.figure.collected .figure-name {
  width: 100%;
  padding-inline-end: 7em;
}

.figure.collected .amount {
  font-size: 2rem;
  line-height: 1.35;
}

.month-bar {
  display: flex;
  width: 100%;
  height: 10px;
  margin-top: 4px;
  overflow: hidden;
  border-radius: 5px;
  background: rgb(255 255 255 / 18%);
}

.month-bar .collected {
  background: var(--on-panel-good);
}

.month-bar .outside,
.figure.paid-outside .figure-name::before {
  background: repeating-linear-gradient(-45deg, var(--on-panel-good) 0 2px, transparent 2px 4px);
}

.figure.paid-outside .figure-name::before {
  content: '';
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-inline-end: 6px;
  border-radius: 2px;
}

.figure-tiles {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

.figure-tiles .figure,
.figure.with-bank {
  border-top: 1px solid rgb(255 255 255 / 12%);
}

.figure-tiles .figure {
  padding-block: 8px;
  padding-inline-end: 4px;
}

.figure-tiles .figure:nth-child(even) {
  border-inline-start: 1px solid rgb(255 255 255 / 12%);
}

.figure-tiles .figure-name {
  width: 100%;
}

.month-picker {
  position: absolute;
  top: 0;
  right: 0;
  display: flex;
  align-items: center;
  color: var(--on-panel);
  font-weight: 600;
}

.month-picker select {
  height: 44px;
  padding-inline: 8px 32px;
  border: 0;
  background: var(--panel);
  text-align: end;
  appearance: none;
}

.month-picker .select-mark {
  right: 12px;
  color: inherit;
}

.bars {
  display: flex;
  padding: 8px;
  color: var(--quiet);
  font-size: 0.6875rem;
  white-space: nowrap;
}

.bars li {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  min-width: 0;
}

.bars b {
  color: var(--text);
  font-weight: 600;
}

.bars li > b {
  min-width: 1.5rem;
  border-radius: 0.75rem;
  font-size: 0.8125rem;
  text-align: center;
}

.bars li:first-child > b {
  background: var(--brand-tint);
}

.bar-track {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: flex-end;
  width: 100%;
  height: calc(42px + 1.125rem);
  margin-bottom: 6px;
}

.bar {
  width: min(60%, 32px);
  min-height: 3px;
  border-radius: 4px 4px 1px 1px;
  background: var(--brand);
}

.bar.none {
  background: var(--hairline);
}

.approval {
  text-align: center;
}

.qr-frame {
  display: grid;
  place-items: center;
  width: min(100%, 232px);
  aspect-ratio: 1;
  margin-inline: auto;
}

.qr {
  width: 100%;
  height: 100%;
  border-radius: 8px;
}

.approval-link {
  display: flex;
  align-items: center;
  padding-inline-start: 12px;
  border-radius: var(--radius);
  background: var(--ground);
  font-size: 0.875rem;
  text-align: start;
}

.approval-link a {
  line-height: var(--target);
}
