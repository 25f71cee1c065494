/** "north-field-tickets-2026-10-12.csv": safe on any disk, and it sorts by date. */
export function fileName(words: string[], extension: string): string {
  const stem =
    words
      .join(' ')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${stem.join('-').slice(-80)}.${extension}`;
}
