/* A text field draws its own focus border, and a phone shows no permanent scrollbar. */
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}
/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
