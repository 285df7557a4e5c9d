import { type ReactNode, useEffect, useMemo } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

interface SlidePagerProps {
  count: number;
  index: number;
  onTurn: (index: number) => void;
  renderSlide: (index: number) => ReactNode;
}

/** How far a swipe must carry to turn the slide, counting a fifth of a second at its last speed. */
const TURNING_DISTANCE = 90;
const SETTLE = { duration: 220 };

/** Holds only the slide in view and its two neighbours, so that the catalogue's size costs nothing. */
export function SlidePager({ count, index, onTurn, renderSlide }: SlidePagerProps): ReactNode {
  const { width } = useWindowDimensions();
  /** In slides; between two whole numbers while one is moving. */
  const position = useSharedValue(index);
  const grabbedAt = useSharedValue(index);

  useEffect(() => position.set(withTiming(index, SETTLE)), [position, index]);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-12, 12])
        .onStart(() => grabbedAt.set(position.get()))
        .onUpdate(({ translationX }) => {
          const dragged = grabbedAt.get() - translationX / width;
          position.set(Math.min(count - 0.9, Math.max(-0.1, dragged)));
        })
        .onEnd(({ translationX, velocityX }) => {
          const carried = translationX + velocityX / 5;
          const turn = Math.abs(carried) < TURNING_DISTANCE ? 0 : -Math.sign(carried);
          const next = Math.min(count - 1, Math.max(0, index + turn));
          position.set(withTiming(next, SETTLE));
          scheduleOnRN(onTurn, next);
        }),
    [count, index, width, onTurn, position, grabbedAt],
  );

  const held = [index - 1, index, index + 1].filter((slide) => slide >= 0 && slide < count);
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View testID="slides" collapsable={false} style={styles.window}>
        {held.map((slide) => (
          <Page key={slide} slide={slide} position={position} width={width} shown={slide === index}>
            {renderSlide(slide)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  slide: number;
  position: SharedValue<number>;
  width: number;
  shown: boolean;
  children: ReactNode;
}

function Page({ slide, position, width, shown, children }: PageProps): ReactNode {
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: (slide - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!shown} style={[StyleSheet.absoluteFill, moved]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: "hidden" } });
