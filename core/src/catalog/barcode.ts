/**
 * One form for each product code: 13 digits, or 8 for a short code and 14 for a case. Files differ
 * in their leading zeros. Null for what is no barcode, such as a spreadsheet's `4.00638E+12`.
 */
export function normaliseBarcode(text: string): string | null {
  const written = text.replace(/[\s'"=-]/g, '').replace(/\.0$/, '');
  if (!/^\d{8,18}$/.test(written)) return null;
  const digits = written.replace(/^0+/, '');
  if (digits.length < 5 || digits.length > 14) return null;
  return digits.padStart(digits.length <= 8 ? 8 : 13, '0');
}
