body {
  background: var(--app-page-background);
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: var(--mantine-font-size-lg);
  font-weight: 600;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-weight: 500;
}

.mantine-Table-thead .mantine-Table-th {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
  white-space: nowrap;
}

.mantine-Table-tr,
.mantine-Paper-root {
  border-color: var(--app-border-color);
}

.mantine-NavLink-root {
  min-height: 44px;
  border-radius: var(--mantine-radius-md);
  font-weight: 500;
}

.mantine-NavLink-root .mantine-NavLink-description {
  font-weight: 400;
  opacity: 1;
}

.mantine-Text-root {
  overflow-wrap: anywhere;
}
