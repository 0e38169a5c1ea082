/** Reads "1,5" and "1.5" alike. Returns undefined unless `text` is one non-negative number. */
export function parseNumber(text: string): number | undefined {
  const normalizedText = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : undefined;
}
