import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import {
  LARGEST_TEXT_SCALE,
  type TextVariant,
  type Tone,
  themedStyles,
  typeScale,
} from "@/lib/design";

type TextTone = Tone | "text" | "secondary" | "onSolid";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

export function Text({ variant = "body", tone = "text", style, ...props }: TextProps): ReactNode {
  const colours = useColours();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...props}
      style={[variants[variant], colours[tone], style]}
    />
  );
}

const variants = StyleSheet.create(typeScale);

const useColours = themedStyles((palette) => ({
  text: { color: palette.text },
  secondary: { color: palette.secondary },
  onSolid: { color: palette.onSolid },
  blue: { color: palette.blue.text },
  green: { color: palette.green.text },
  amber: { color: palette.amber.text },
  red: { color: palette.red.text },
  neutral: { color: palette.neutral.text },
}));
