/** Whether `text` has a word, such as a long name, that fills half of the narrowest window. */
export function hasLongWord(text: string): boolean {
  return /\S{15}/.test(text);
}
