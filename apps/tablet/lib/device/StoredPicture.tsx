import { Image } from "expo-image";
import type { ReactNode } from "react";
import type { ImageStyle, StyleProp } from "react-native";

import { pictureUri } from "./picture-folder";

export interface StoredPictureProps {
  name: string;
  /** Its file is gone, or is no picture. */
  onLost: (name: string) => void;
  style: StyleProp<ImageStyle>;
}

export function StoredPicture({ name, onLost, style }: StoredPictureProps): ReactNode {
  return (
    <Image
      aria-hidden
      source={pictureUri(name)}
      recyclingKey={name}
      contentFit="contain"
      // The file is our disk cache already; a second copy would only fill the tablet.
      cachePolicy="memory"
      onError={() => onLost(name)}
      style={style}
    />
  );
}
