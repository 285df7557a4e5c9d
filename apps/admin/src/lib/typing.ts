/**
 * Turns what a person types into the value that the wire carries. What cannot be read is passed on
 * as typed, for the domain's schema to refuse in its own words.
 */
export interface Typing<Value> {
  read: (typed: string) => unknown;
  show: (value: Value) => string;
}

export const plainText: Typing<string> = { read: (typed) => typed, show: (value) => value };

export const optionalText: Typing<string | null> = {
  read: (typed) => (typed.trim() === "" ? null : typed),
  show: (value) => value ?? "",
};

export const wholeNumber: Typing<number> = {
  read: (typed) => (/^-?\d+$/.test(typed.trim()) ? Number(typed) : typed),
  show: String,
};

export const onePerLine: Typing<string[] | null | undefined> = {
  read: (typed) => typed.split("\n").flatMap((line) => line.trim() || []),
  show: (lines) => lines?.join("\n") ?? "",
};

/** A comma groups thousands only when a point follows: "1,234" alone could mean two things. */
const THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+\./;
const PRICE = /^(?=.*\d)0*(\d*)(?:[.,](\d{0,2}))?$/;

/** Works on the digits alone, so a price never passes through a float. */
export const price: Typing<string> = {
  read(typed) {
    const bare = typed.replace(/^\s*\p{Sc}|\p{Sc}\s*$/u, "").trim();
    const match = PRICE.exec(bare.replace(THOUSANDS, (whole) => whole.replaceAll(",", "")));
    return match ? `${match[1] || "0"}.${(match[2] ?? "").padEnd(2, "0")}` : typed;
  },
  show: (value) => value,
};
