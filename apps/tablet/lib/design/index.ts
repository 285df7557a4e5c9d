export {
  textScale,
  themedStyles,
  useIsCramped,
  useIsNarrow,
  usePalette,
  useTextWidth,
} from "./theme";
export * from "./tokens";
