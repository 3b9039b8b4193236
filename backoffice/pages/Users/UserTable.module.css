.row {
  position: relative;
}

/* Extends the name's link over the whole row. */
.link::after {
  position: absolute;
  inset: 0;
  content: '';
}
