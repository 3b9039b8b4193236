.kindCard {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 12px;
  border-color: var(--app-border-color);
  color: inherit;
}

.kindCard:hover,
.uploadLink:hover {
  background: var(--mantine-color-default-hover);
}

.kindCard[data-checked] {
  border-color: var(--mantine-color-green-6);
  box-shadow: 0 0 0 1px var(--mantine-color-green-6);
}

.dropArea {
  border: 2px dashed var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-lg);
  padding-inline: var(--mantine-spacing-md);
  overflow-wrap: anywhere;
}

.dropArea[data-active='true'] {
  border-color: var(--mantine-color-green-6);
  background: var(--mantine-color-green-light);
}

.uploadLink {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  margin-inline: -8px;
  padding: 8px;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;
}

.countTile {
  padding: 12px 16px;
  border-radius: var(--mantine-radius-md);
  background: var(--app-page-background);
  font-variant-numeric: tabular-nums;
}

.countTile[data-failure='true'] {
  background: var(--mantine-color-red-light);
  color: var(--mantine-color-red-light-color);
}

.previewCell {
  max-width: 280px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.cause {
  overflow-wrap: anywhere;
}
