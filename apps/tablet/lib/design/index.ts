export { themedStyles, useIsNarrow, usePalette } from "./theme";
export * from "./tokens";
