/** Customer codes and SKUs are text, and equal whatever their case or outer spaces. */
export const codeKey = (code: string): string => code.trim().toLowerCase();

/** Lower case without accents: the form in which searches compare text. */
export const foldText = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** The words of a search. A record matches when it holds them all, in any order. */
export const searchWords = (query: string): string[] =>
  foldText(query).split(/\s+/).filter(Boolean);

export const formatCount = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ",");

/** "1 case", "2 cases". */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatCount(count)} ${count === 1 ? one : many}`;
