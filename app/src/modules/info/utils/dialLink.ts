/** The "(0)" that people write after a country code is never dialled. */
export function dialLink(phone: string): string {
  const number = phone.replace(/^(\+[\d\s]+)\(0\)/, '$1');
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}
