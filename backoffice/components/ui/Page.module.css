.header {
  padding-block: 28px 52px;
  border-radius: 0 0 var(--mantine-radius-xl) var(--mantine-radius-xl);
  background: var(--app-header-gradient);
  color: var(--mantine-color-white);
}

.header :focus-visible {
  outline-color: var(--mantine-color-white);
}

.column {
  max-width: 1200px;
  margin-inline: auto;
  padding-inline: clamp(12px, 3vw, 32px);
}

.content {
  composes: column;
  margin-top: -24px;
  padding-bottom: 48px;
}
