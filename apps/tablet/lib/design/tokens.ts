import type { TextStyle } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { control: 12, card: 16, sheet: 20, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const LARGEST_TEXT_SCALE = 2;

/** Android picks a bundled font by its family name alone, so each weight is a family. */
export const font = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const typeScale = {
  page: { fontFamily: font.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: font.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: font.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: font.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: font.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;

/** Blue means orders; green success, visits and distribution; amber waiting and calls; red failure. */
export type Tone = "blue" | "green" | "amber" | "red" | "neutral";

interface Accent {
  /** Borders, bars and other shapes without text on them. */
  fill: string;
  /** A ground for `onSolid` text. */
  solid: string;
  /** Readable on the page, on a card and on `tint`. */
  text: string;
  tint: string;
}

export interface Palette extends Record<Tone, Accent> {
  page: string;
  card: string;
  text: string;
  secondary: string;
  onSolid: string;
  border: string;
  /** The outline of a field. */
  outline: string;
  quiet: string;
  wash: string;
  backdrop: string;
  /** Values for `boxShadow`. */
  softShadow: string;
  raisedShadow: string;
}

export const lightPalette: Palette = {
  page: "#f4f6fb",
  card: "#ffffff",
  text: "#0f172a",
  secondary: "#556074",
  onSolid: "#ffffff",
  border: "#0f172a14",
  outline: "#0f172a29",
  quiet: "#0f172a0a",
  wash: "#e6ecfb",
  backdrop: "#0f172a66",
  softShadow: "0 2px 6px #0f172a0a",
  raisedShadow: "0 6px 20px #0f172a1f",
  blue: { fill: "#2563eb", solid: "#2563eb", text: "#1d4ed8", tint: "#2563eb1a" },
  green: { fill: "#059669", solid: "#047857", text: "#046c4e", tint: "#0596691a" },
  amber: { fill: "#d97706", solid: "#92400e", text: "#92400e", tint: "#d977061f" },
  red: { fill: "#dc2626", solid: "#dc2626", text: "#b91c1c", tint: "#dc26261a" },
  neutral: { fill: "#94a3b8", solid: "#334155", text: "#475266", tint: "#0f172a0f" },
};

export const darkPalette: Palette = {
  page: "#0b0d12",
  card: "#1a1d27",
  text: "#f8fafc",
  secondary: "#a4a6ab",
  onSolid: "#ffffff",
  border: "#94a3b82e",
  outline: "#94a3b852",
  quiet: "#ffffff0f",
  wash: "#101a2e",
  backdrop: "#000000a3",
  softShadow: "0 2px 6px #00000040",
  raisedShadow: "0 6px 20px #00000066",
  blue: { fill: "#3b82f6", solid: "#2563eb", text: "#93c5fd", tint: "#3b82f629" },
  green: { fill: "#10b981", solid: "#047857", text: "#6ee7b7", tint: "#10b98129" },
  amber: { fill: "#f59e0b", solid: "#92400e", text: "#fcd34d", tint: "#f59e0b29" },
  red: { fill: "#ef4444", solid: "#dc2626", text: "#fca5a5", tint: "#ef444429" },
  neutral: { fill: "#64748b", solid: "#334155", text: "#cbd0d9", tint: "#ffffff14" },
};
