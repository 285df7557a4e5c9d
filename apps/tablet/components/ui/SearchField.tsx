import type { ReactNode } from "react";

import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";

interface SearchFieldProps extends Omit<InputProps, "aria-label"> {
  /** Its name and its placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== "" && (
          <IconButton icon="close-circle" label="Clear" onPress={() => props.onChangeText("")} />
        )
      }
      {...props}
    />
  );
}
