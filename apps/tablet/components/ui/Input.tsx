import { type ReactNode, type Ref, useState } from "react";
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";

import {
  LARGEST_TEXT_SCALE,
  TOUCH_TARGET,
  font,
  radius,
  space,
  themedStyles,
  usePalette,
} from "@/lib/design";

import { Icon, type IconName } from "./Icon";

export interface InputProps extends Omit<TextInputProps, "style"> {
  "aria-label": string;
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A bare text box. A form uses `TextField`, which adds the label and the error. */
export function Input({ icon, trailing, invalid, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={palette.secondary}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    backgroundColor: palette.card,
    // A shadow rather than a border, so that the text box and its button get the full height.
    boxShadow: `inset 0 0 0 1px ${palette.outline}`,
  },
  focused: { boxShadow: `inset 0 0 0 2px ${palette.blue.fill}` },
  invalid: { boxShadow: `inset 0 0 0 2px ${palette.red.fill}` },
  icon: { paddingLeft: space.md, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: palette.text,
    fontFamily: font.regular,
    // Below 16, Safari zooms the page when the box takes the focus.
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: "top" },
}));
