/* Loaded with the wide layout only. */
.wide {
  --line: 30px;
  position: absolute;
  inset: 0;
  display: flex;
}

@media (pointer: coarse) {
  .wide {
    --line: 44px;
  }
}

@media (min-width: 1024px) {
  ion-app .strip .strip-line {
    max-width: none;
    min-height: 32px;
  }
}

.side-menu {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 4px;
  width: 11rem;
  padding: 0 8px;
  border-inline-end: 1px solid var(--hairline);
  background: var(--card);
}

.side-menu > * {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding-inline: 12px;
}

.side-menu strong {
  min-height: 56px;
  color: var(--brand);
}

.side-menu a {
  border-radius: var(--radius);
  color: var(--quiet);
  text-decoration: none;
}

.side-menu a:hover {
  background: var(--pressed);
}

.side-menu a[aria-current] {
  background: var(--brand-tint);
  color: var(--brand);
  font-weight: 700;
}

.wide > main {
  --column: 1400px;
  position: relative;
  flex: 1;
  min-width: 0;
  container-type: inline-size;
}

.wide > main .column {
  margin-inline: 0;
}

.wide > main .screen-body:not(:has(.table, .figures, .filters, .empty, .batch-top)) {
  max-width: 800px;
}

.wide > main .ion-page > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  max-width: var(--column);
}

.wide > main .tools {
  --target: 40px;
  display: flex;
  flex: 1 1 27rem;
  justify-content: end;
  min-width: 0;
  padding-block: 4px;
}

.wide > main .top-bar:has(+ .tools) {
  flex: none;
  gap: 12px;
  width: auto;
  padding-inline-end: 0;
}

.wide > main .tools > * {
  flex: 0 1 22rem;
  min-width: 0;
}

.wide > main .tools > .filters {
  flex: 0 0 17.5rem;
  margin: 0;
}

.wide > main .tools :is(input, select) {
  padding-block: 4px;
}

.wide > main .action-bar {
  --target: 40px;
}

.wide > main .action-bar > .column > .button {
  justify-self: start;
  min-width: 12rem;
}

.wide .selection-count {
  flex: none;
  min-width: 7rem;
}

/* The table's heading has it. */
.wide .selection-count .tick {
  display: none;
}

.wide .selection-actions > .button {
  flex: none;
  padding-inline: 12px;
}

.detail {
  position: relative;
  flex: none;
  width: clamp(360px, 32vw, 480px);
  border-inline-start: 1px solid var(--hairline);
  outline: none;
}

.table {
  width: 100%;
  border-radius: var(--radius);
  border-collapse: separate;
  border-spacing: 0;
  background: var(--card);
  font-size: 0.875rem;
  table-layout: fixed;
}

.table :is(th, td) {
  height: var(--line);
  padding: 0 8px;
  overflow: hidden;
  box-shadow: inset 0 -1px var(--hairline);
  text-align: start;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.table th {
  position: sticky;
  z-index: 2;
  top: 0;
  background: var(--card);
  color: var(--quiet);
  font-weight: 500;
}

.table tbody tr {
  position: relative;
}

.table tbody tr:hover,
.table tbody tr:has(:checked) {
  background: var(--pressed);
}

.table tbody tr[aria-current] {
  background: var(--brand-tint);
}

.table :is(button, input, a) {
  scroll-margin-block: calc(2 * var(--line));
}

.cell-name button {
  display: block;
  max-width: 100%;
  padding: 0;
  outline: none;
  font-weight: 600;
  cursor: pointer;
}

.cell-name button::after {
  content: '';
  position: absolute;
  inset: 0;
}

.cell-name button:focus-visible::after {
  outline: 2px solid var(--brand);
  outline-offset: -2px;
}

.table .cell-tick {
  width: 40px;
  padding: 0;
}

.cell-tick .tick,
.cell-actions .attention-actions {
  position: relative;
  z-index: 1;
  min-height: var(--line);
}

.cell-tick .tick {
  justify-content: center;
}

.cell-tick input {
  width: 18px;
  height: 18px;
}

.cell-problem {
  width: 32%;
}

.cell-status {
  width: 9.5rem;
}

.table .cell-money {
  width: 8rem;
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: normal;
}

td.cell-money {
  font-weight: 700;
}

.cell-actions {
  width: 19rem;
}

.cell-actions .attention-actions {
  --target: calc(var(--line) - 4px);
  flex-wrap: nowrap;
  align-items: center;
  width: fit-content;
  padding: 0;
  font-size: inherit;
}

.cell-actions .attention-actions .button {
  min-width: 4.5rem;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
}

@container (max-width: 800px) {
  .table .spare {
    display: none;
  }

  .table .cell-money {
    width: 6.25rem;
  }

  .table:has(.cell-status) .cell-name {
    width: 27%;
  }
}

/* Only beside a detail, which has the status and the actions. */
@container (max-width: 600px) {
  .table :is(.cell-status, .cell-actions) {
    display: none;
  }
}

@container (min-width: 880px) {
  .screen-body:has(> .figures + .section + .section) {
    display: grid;
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    align-items: start;
    column-gap: 24px;
  }

  /* With :has() here, each row that is added anywhere would restyle its whole page. */
  .screen-body > * {
    grid-column: 1 / -1;
  }

  .screen-body > :is(.figures, .figures ~ .section):nth-child(n) {
    grid-column: 1;
  }

  /* Needs attention, where the week follows it. */
  .screen-body > .figures + .section:not(:last-child) {
    grid-row: span 3;
    grid-column: 2;
    margin-top: 0;
  }
}
