.batch-count {
  font-size: 1.5rem;
  font-variant-numeric: tabular-nums;
}

.batch-top {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.row.batch-row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) fit-content(60%);
  gap: 0 12px;
}

.batch-who,
.batch-what {
  grid-column: 1 / -1;
  overflow-wrap: anywhere;
}

.batch-what {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 8px;
}

.import-source {
  width: 100%;
  max-width: var(--column);
}

.import-source textarea {
  white-space: pre;
}

@media (min-width: 1024px) {
  .batch-top {
    grid-template-columns: repeat(auto-fit, minmax(18rem, 1fr));
  }

  .row.batch-row {
    grid-template-columns: minmax(0, 3fr) minmax(0, 4fr) minmax(0, 5fr) 8rem;
    min-height: 40px;
    padding-block: 4px;
  }

  .batch-who,
  .batch-what {
    grid-column: auto;
  }

  .batch-row .amount {
    order: 1;
    font-size: 1rem;
    text-align: end;
  }
}
