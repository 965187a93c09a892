/** Reads `5000`, `5,000` or `5 000`. */
export function parseInteger(text: string): number | null {
  return /^(\d+|\d{1,3}([,\s]\d{3})+)$/.test(text.trim()) ? Number(text.replace(/\D/g, '')) : null;
}
