import type { Quantity } from "@sales-crm/domain";
import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { TextInput } from "react-native";

import { Field } from "@/components/ui";
import { type Tone, font, radius, space, themedStyles, usePalette } from "@/lib/design";

import type { KeypadValues } from "./keypad-form";

interface FigureFieldProps {
  control: Control<KeypadValues, unknown, Quantity>;
  name: keyof Quantity;
  /** The keypad types into this one. */
  current: boolean;
  tone: Tone;
  onFocus: () => void;
  onTyped: () => void;
  onEnter: () => void;
  onEscape: () => void;
}

const LABELS = { cases: "Cases", splits: "Splits" };

/** Takes a hardware keyboard's keys, and keeps the system's own keyboard away. */
export function FigureField({
  control,
  name,
  current,
  tone,
  onFocus,
  onTyped,
  onEnter,
  onEscape,
}: FigureFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name });
  const accent = palette[fieldState.invalid ? "red" : tone];
  const [typing, setTyping] = useState(false);
  // Until a key is typed the figure is only a placeholder, so that the first key replaces it.
  // Selecting it instead happens a moment after the focus, and swallows a quick first digit.
  const standingIn = current && !typing;
  return (
    <Field label={LABELS[name]} error={fieldState.error?.message} style={styles.field}>
      <TextInput
        ref={field.ref}
        aria-label={LABELS[name]}
        aria-invalid={fieldState.invalid}
        value={standingIn ? "" : field.value}
        placeholder={field.value}
        placeholderTextColor={palette.text}
        caretHidden={standingIn}
        autoFocus={current}
        inputMode="none"
        autoComplete="off"
        maxFontSizeMultiplier={1.5}
        submitBehavior="submit"
        onChangeText={(text) => {
          field.onChange(text);
          setTyping(true);
          onTyped();
        }}
        onFocus={() => {
          setTyping(false);
          onFocus();
        }}
        onSubmitEditing={onEnter}
        onKeyPress={({ nativeEvent: { key } }) => {
          if (key === "Escape") onEscape();
          if (key === "Backspace" && standingIn) field.onChange("0");
        }}
        style={[
          styles.figure,
          current && { borderColor: accent.fill, backgroundColor: accent.tint },
        ]}
      />
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { flex: 1 },
  figure: {
    minHeight: 60,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: palette.outline,
    color: palette.text,
    fontFamily: font.bold,
    fontSize: 28,
    textAlign: "center",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
