/* A browser shrinks an SVG to its parent and a phone does not. Shrinking clips a chart's dots on the zero line. */
svg {
  flex-shrink: 0;
}
