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

/* Galeria's browser viewer crops a photo to the shape of its thumbnail; the native one does not. */
[galeria-popup] img {
  object-fit: contain !important;
}
