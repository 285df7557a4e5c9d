import type { CSSProperties, ReactNode } from "react";
import { View } from "react-native";

import { usePictureUri } from "./picture-folder.web";
import type { StoredPictureProps } from "./StoredPicture";

const FITTED: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "contain",
};

/** In a browser, expo-image draws each picture three times over, for fades that we do not use. */
export function StoredPicture({ name, onLost, style }: StoredPictureProps): ReactNode {
  const uri = usePictureUri(name, onLost);
  return (
    <View style={style}>
      {/* The key keeps a recycled cell from showing its last product until the next has loaded. */}
      {uri && <img key={uri} src={uri} alt="" onError={() => onLost(name)} style={FITTED} />}
    </View>
  );
}
