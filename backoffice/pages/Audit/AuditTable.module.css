.row {
  vertical-align: top;
}

/* On a narrow screen each entry is a block, so nothing scrolls sideways. */
@media (width < 48em) {
  .row {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 6px 12px;
    padding-block: var(--mantine-spacing-sm);
  }

  .row > td {
    padding: 0;
  }

  .row > td:last-child {
    grid-column: 1 / -1;
  }
}
