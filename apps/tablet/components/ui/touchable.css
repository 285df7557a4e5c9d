[data-touchable]:not([aria-disabled="true"]) {
  cursor: pointer;
  touch-action: manipulation;
}

[data-touchable]:not([aria-disabled="true"]):active {
  opacity: 0.75;
}
