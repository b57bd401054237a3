/* A multiline TextInput grows with its text on a phone; a textarea does not by default. */
textarea {
  field-sizing: content;
}
