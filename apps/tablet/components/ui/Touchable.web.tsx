import "./touchable.css";

import type { KeyboardEvent, MouseEvent, ReactNode } from "react";
import { View } from "react-native";

import type { TouchableProps } from "./Touchable";

const MARK = { touchable: "" };

/** A button does this by itself; a chip, tab or link does not. */
function clickByKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== "Enter" && event.key !== " ") return;
  event.preventDefault();
  event.currentTarget.click();
}

/** CSS shows the press. A browser's Pressable would redraw on every hover, focus and touch. */
export function Touchable({
  role = "button",
  disabled,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const browserProps = {
    dataSet: MARK,
    onClick(event: MouseEvent) {
      event.stopPropagation();
      if (!disabled) onPress();
    },
    onKeyDown: role === "button" ? undefined : clickByKey,
  };
  return (
    <View
      {...props}
      {...browserProps}
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
    />
  );
}
