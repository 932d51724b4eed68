/* A browser shrinks an SVG to its parent and a phone does not. Shrinking clips a chart's dots on the zero line. */
svg {
  flex-shrink: 0;
}

/* react-native-web ignores thumbColor while a switch is on, and a phone does not. */
div:has(+ input[role="switch"]) {
  background-color: #f1f5f9 !important;
}
