/* React Native's defaults, where react-native-web leaves those of the browser. */

svg {
  position: relative;
  flex-shrink: 0;
}

input:not([type="date"]) {
  outline: none;
}
