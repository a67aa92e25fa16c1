export interface TextFile {
  /** Letters, digits, dots and dashes. iOS tells the file's kind from its extension. */
  name: string;
  mediaType: string;
  text: string;
}
