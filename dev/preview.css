/* Phones draw neither focus outlines on fields and menus nor permanent scroll bars. */
input,
textarea,
[role='menu'],
[role='menuitem'] {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
