/** Splits `text` at whitespace into chunks of at most `maxLength` UTF-16 code units. */
export function splitText(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainder = text.trim();
  while (remainder.length > maxLength) {
    const spaceIndex = remainder.lastIndexOf(' ', maxLength);
    const splitIndex = spaceIndex > 0 ? spaceIndex : maxLength;
    chunks.push(remainder.slice(0, splitIndex));
    remainder = remainder.slice(splitIndex).trimStart();
  }
  return remainder === '' ? chunks : [...chunks, remainder];
}
