/** A line can break after a space or a hyphen. */
export function getLongestWordLength(text: string): number {
  return Math.max(...text.split(/[\s-]/).map((word) => word.length));
}
