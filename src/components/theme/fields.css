.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
}

.field > label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field > p:empty {
  display: none;
}

.field-box {
  position: relative;
  display: flex;
  align-items: center;
}

.field-box :is(input, select, textarea) {
  width: 100%;
  min-width: 0;
  min-height: var(--target);
  padding: 10px 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--card);
  appearance: none;
  /* Leaves the label and the error in sight when the keyboard scrolls a field into view. */
  scroll-margin-block: 88px;
}

.field-box :is(input, select, textarea):focus {
  outline: 2px solid var(--brand);
  outline-offset: -1px;
}

.field-box :is(input, select, textarea)[aria-invalid='true'] {
  outline: 2px solid var(--bad);
  outline-offset: -1px;
}

.field-box ::placeholder {
  color: var(--quiet);
  opacity: 1;
}

.field-box textarea {
  resize: none;
}

.field-box select {
  padding-inline-end: 32px;
  text-overflow: ellipsis;
}

.select-mark {
  position: absolute;
  right: 10px;
  color: var(--quiet);
  font-size: 1rem;
}

.field-box[data-prefix]::before {
  content: attr(data-prefix);
  position: absolute;
  left: 12px;
  color: var(--quiet);
  pointer-events: none;
}

.field-box[data-prefix] input {
  padding-inline-start: calc(20px + 1.75rem);
}

.field-box:has(.amount-input)::before,
.field-box .amount-input {
  font-size: 1.75rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.field-box[data-prefix='₹'] input {
  padding-inline-start: calc(16px + 0.75rem);
}

.field-box[data-prefix='₹'] .amount-input {
  padding-block: 6px;
  padding-inline-start: calc(16px + 1.125rem);
}

.field-box[data-shown]::before {
  content: attr(data-shown);
  position: absolute;
  left: 13px;
  pointer-events: none;
}

.field-box[data-shown] input {
  color: transparent;
}

/* The part of a date that has the focus is drawn in colours of the browser's own. */
.field-box[data-shown] input::-webkit-datetime-edit {
  opacity: 0;
}

/* With a mouse, a date is typed into the field. On a phone it is picked, and stays spelt out. */
@media (hover: hover) {
  .field-box[data-shown]:focus-within::before {
    content: none;
  }

  .field-box[data-shown]:focus-within input {
    color: inherit;
  }

  .field-box[data-shown]:focus-within input::-webkit-datetime-edit {
    opacity: 1;
  }
}

.capitals {
  text-transform: uppercase;
}

.field-problem {
  color: var(--bad);
  font-size: 0.875rem;
}

.search-box > .icon {
  position: absolute;
  left: 12px;
  color: var(--quiet);
}

.search-box input {
  padding-inline: calc(20px + 1.25rem) 40px;
  border-color: var(--hairline);
  text-overflow: ellipsis;
}

.search-box input:placeholder-shown {
  padding-inline-end: 8px;
}

.search-box input::-webkit-search-cancel-button {
  display: none;
}

.search-box .icon-button {
  position: absolute;
  right: 0;
}

.filter select {
  border-color: var(--hairline);
  font-size: 0.875rem;
  font-weight: 500;
}

.filter.set select {
  border-color: var(--brand);
  background: var(--brand-tint);
}

.filters {
  margin-top: -4px;
}

.count {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 8px;
}

.count .field {
  flex: 1 1 3.5rem;
}

.count .field:has(.field-problem) {
  flex-basis: 100%;
}

.count .chips {
  column-gap: 4px;
  margin: 0;
}

.count .chips span {
  padding-inline: 4px;
}
