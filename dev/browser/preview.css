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
