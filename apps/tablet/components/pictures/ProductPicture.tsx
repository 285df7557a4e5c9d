import type { PictureSize } from "@sales-crm/domain";
import { type ReactNode, memo, useSyncExternalStore } from "react";
import { type ImageStyle, type StyleProp, View } from "react-native";

import { Icon } from "@/components/ui";
import { radius, themedStyles } from "@/lib/design";
import { StoredPicture } from "@/lib/device/StoredPicture";
import { usePictures } from "@/lib/engine";

interface ProductPictureProps {
  imageUrl: string | null;
  size: PictureSize;
  /** Gives it its width and height. */
  style?: StyleProp<ImageStyle>;
}

/** Shows what the tablet has stored, or a placeholder. It never asks the server. */
export const ProductPicture = memo(function ProductPicture({
  imageUrl,
  size,
  style,
}: ProductPictureProps): ReactNode {
  const styles = useStyles();
  const pictures = usePictures();
  const name = useSyncExternalStore(pictures.subscribe, () =>
    imageUrl ? pictures.nameToShow(imageUrl, size) : null,
  );
  return name ? (
    <StoredPicture name={name} onLost={pictures.lost} style={[styles.frame, styles.paper, style]} />
  ) : (
    <View aria-hidden style={[styles.frame, styles.placeholder, style]}>
      <Icon name="image-outline" size={size === "slide" ? 64 : 24} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control - 2,
  },
  // Packs are photographed on white, which would show as a ragged box on a dark card.
  paper: { backgroundColor: "#ffffff" },
  placeholder: { backgroundColor: palette.quiet },
}));
