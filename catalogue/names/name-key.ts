/**
 * What two ways of writing one name have in common. Ids are made from it, so unlike the folding for
 * search it must never change.
 */
export const nameKey = (name: string) =>
  name
    .replace(/[®™©]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/(?<!\d)[./]|[./](?!\d)|[^\p{L}\p{N}./+%]/gu, '');
