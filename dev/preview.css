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

/* Without this face, Chromium on Linux draws many emoji from a monochrome font. */
@font-face {
  font-family: Inter_400Regular;
  src: local('Noto Color Emoji');
  unicode-range: U+2600-27BF, U+1F300-1FAFF, U+200D, U+FE0F;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* Galeria's browser viewer crops a photo to the shape of its thumbnail; the native one does not. */
[galeria-popup] img {
  object-fit: contain !important;
}

/* The stand-in for the system's notifications, from browserNotifier.ts. */
#notification-tray {
  position: fixed;
  inset: 0 8px auto;
  /* Like a phone's tray, it is above the app's modals, which have 9999. */
  z-index: 10000;
  font: 14px/20px system-ui;
}

#notification-tray > div {
  margin-top: 8px;
  padding: 12px 16px;
  border-radius: 20px;
  background: #33373d;
}

#notification-tray a {
  display: block;
  color: #fff;
  text-decoration: none;
}

#notification-tray button {
  margin: 8px 8px 0 0;
}
