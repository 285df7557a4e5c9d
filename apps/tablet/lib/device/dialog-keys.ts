import type { RefObject } from "react";
import type { View } from "react-native";

/** On a device, Paper's modal already answers the back key and the escape gesture. */
export function useDialogKeys(_dialog: RefObject<View | null>, _onClose: () => void): void {}
