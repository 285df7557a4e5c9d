declare const minorUnits: unique symbol;

/** Whole minor units (pence, cents). A type of its own, so that it is never mixed with a count. */
export type Money = number & { readonly [minorUnits]: true };

export const money = (wholeMinorUnits: number): Money => wholeMinorUnits as Money;

export const ZERO = money(0);

export const times = (price: Money, count: number): Money => money(price * count);

export const sumMoney = (amounts: readonly Money[]): Money =>
  money(amounts.reduce<number>((sum, amount) => sum + amount, 0));

export const MONEY_TEXT = /^-?\d{1,14}\.\d{2}$/;

/** Reads text that matches `MONEY_TEXT`. Dropping the point avoids a float on the way. */
export const moneyFromText = (text: string): Money => money(Number(text.replace(".", "")));

/** "60.50": the form used on the wire and in exports. */
export function moneyToText(amount: Money): string {
  const digits = String(Math.abs(amount)).padStart(3, "0");
  return `${amount < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

const currencySigns: Record<string, string> = {
  AUD: "$",
  CAD: "$",
  EUR: "€",
  GBP: "£",
  INR: "₹",
  NZD: "$",
  USD: "$",
};

/**
 * "£1,260.50", or "CHF 1,260.50" for a currency without a sign. Not `Intl.NumberFormat`, which
 * takes a float and rounds currencies such as JPY, and whose output differs between engines.
 */
export function formatMoney(amount: Money, currency: string): string {
  const grouped = moneyToText(money(Math.abs(amount))).replace(/\B(?=(\d{3})+\.)/g, ",");
  return `${amount < 0 ? "−" : ""}${currencySigns[currency] ?? `${currency} `}${grouped}`;
}
