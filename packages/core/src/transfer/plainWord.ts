/** "AMOUNT (ML) " and "Amount(ml)" both become "amountml". */
export function plainWord(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}
