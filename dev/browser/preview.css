html {
  background: #e9e0dd;
}

/* The transform makes the body the containing block of modals, so that they also have a phone's width. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}

* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

input,
textarea {
  outline: none;
}

/* react-native-web's Switch ignores thumbColor while it is on. These rules give it the size and thumb of a phone's. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}

div:has(> input[role='switch']:disabled) {
  opacity: 0.5;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 15px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  top: 3px;
  left: 3px !important;
  width: 24px !important;
  height: 24px !important;
  margin: 0 !important;
  background: #ffffff !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 23px !important;
}
