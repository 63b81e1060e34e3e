.figures {
  --bad: var(--on-panel-bad);
  overflow: hidden;
  border-radius: var(--radius);
  background: var(--panel);
  color: var(--on-panel-quiet);
  font-size: 0.875rem;
}

.figures .amount:not(.text-bad) {
  color: var(--on-panel);
}

.figures-today {
  padding: var(--gutter) var(--gutter) 12px;
}

.figure {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: var(--target);
  padding: 4px var(--gutter);
  border-top: 1px solid rgb(255 255 255 / 12%);
}

.figure-link {
  display: flex;
  align-items: center;
  gap: 4px;
}

.figure-link ion-icon {
  font-size: 0.875rem;
}

button.figure:active {
  background: rgb(255 255 255 / 10%);
}

button.figure:focus-visible {
  outline-color: var(--on-panel);
  outline-offset: -4px;
}

.bars {
  display: flex;
  padding: 12px 8px;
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
  height: calc(58px + 1.125rem);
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
