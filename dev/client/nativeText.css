/* Lays text out as a phone does: it shrinks only when told to, and a long word can break. */
:where([dir="auto"]:not(input, textarea)) {
  flex-shrink: 0;
  max-width: 100%;
}
body [dir="auto"] {
  overflow-wrap: anywhere;
}
