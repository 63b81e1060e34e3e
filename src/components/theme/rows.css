.rows > * + * {
  border-top: 1px solid var(--hairline);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 56px;
  padding: 12px var(--gutter);
}

.row:focus-visible {
  outline-offset: -2px;
}

.lines {
  display: flex;
  flex-direction: column;
}

.lines .one-line {
  display: block;
}

.row-title {
  font-weight: 600;
}

.money-row {
  flex-direction: column;
  align-items: stretch;
  gap: 0;
}

.row-line {
  display: flex;
  align-items: center;
  gap: 12px;
}

.row-line.quiet {
  align-items: baseline;
}

.row-tags {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
  margin-top: 6px;
}

.row-warning {
  color: var(--bad);
  font-size: 0.875rem;
  font-weight: 500;
}

.chevron {
  color: var(--outline);
  font-size: 1.125rem;
}

.avatar,
.row-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand);
  font-weight: 700;
  white-space: nowrap;
}

/* Blue to purple only: green, amber and red are statuses. */
.avatar[data-tint] {
  background: hsl(var(--hue) var(--avatar-tone));
  color: var(--text);
}

.avatar[data-tint='0'] {
  --hue: 195;
}

.avatar[data-tint='1'] {
  --hue: 218;
}

.avatar[data-tint='2'] {
  --hue: 242;
}

.avatar[data-tint='3'] {
  --hue: 266;
}

.avatar[data-tint='4'] {
  --hue: 292;
}

.row-icon {
  width: 1.25rem;
  height: 1.25rem;
  padding: 0.625rem;
}

.dot {
  flex: none;
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: currentcolor;
}

/* Rows inside a padded card reach its edges. */
.bleed {
  margin: -4px calc(-1 * var(--gutter)) -12px;
}

.bleed .row {
  padding-block: 6px;
}

.facts > div {
  display: flex;
  align-items: baseline;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
  padding: 12px var(--gutter);
}

.facts dt {
  color: var(--quiet);
  font-size: 0.9375rem;
}

.facts dd {
  font-weight: 500;
  user-select: text;
}

.facts dd:not(.amount) {
  font-size: 0.9375rem;
}

.facts dd.amount {
  font-weight: 700;
}

.balance {
  padding-bottom: 8px;
}

.balance > div {
  padding-block: 2px;
}

.balance > div:first-child {
  margin-bottom: 6px;
  padding-block: 12px 8px;
  border-bottom: 1px solid var(--hairline);
}

.balance > div:first-child dt {
  width: 100%;
}

.owes {
  flex: none;
  align-items: flex-end;
}

.headline {
  padding: var(--gutter);
}

.headline-top {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 12px;
}

.headline > .headline-top:first-child {
  margin-bottom: 4px;
}

progress {
  display: block;
  width: 100%;
  height: 6px;
  margin-block: 12px 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--neutral-tint);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--good);
}

progress::-moz-progress-bar {
  background: var(--good);
}

.attention .row {
  padding-bottom: 4px;
}

.attention-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0 var(--gutter) 8px;
  font-size: 0.9375rem;
}

/* Drawn smaller than the area that takes the tap. */
.attention-actions .button.tonal {
  min-width: 6rem;
  padding-block: 0;
  border-block: 5px solid transparent;
  border-radius: 10px / 15px;
  background-clip: padding-box;
}

.attention-actions .button.plain {
  color: var(--quiet);
  font-weight: 500;
}

.tick {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--target);
  cursor: pointer;
  user-select: none;
}

.tick input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--brand);
  cursor: inherit;
}

li > .tick {
  padding-inline-start: var(--gutter);
}

li > .tick:has(:checked) {
  background: var(--pressed);
}

.tick .row {
  padding-inline-start: 0;
}

.selection,
.selection-count,
.selection-actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
}

.selection-count {
  flex: 1 1 100%;
  justify-content: space-between;
}

.selection-actions {
  flex: 1 1 auto;
  gap: 8px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.selection-actions > .button {
  flex: 1 1 auto;
  padding-inline: 8px;
  font-size: 0.875rem;
}

.how-to {
  display: grid;
  gap: 12px;
}

.how-to li {
  display: flex;
  gap: 12px;
  font-size: 0.9375rem;
}

.message-text {
  overflow-wrap: anywhere;
  user-select: text;
  white-space: pre-line;
}

.message-list {
  margin: 0;
  padding: 0;
}

.notes {
  padding: 12px var(--gutter);
  user-select: text;
  white-space: pre-line;
}
