import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { Text } from "@/components/ui";
import { type Tone, font, space, usePalette } from "@/lib/design";

interface Column {
  label: string;
  /** A whole number. */
  value: number;
  /** What a screen reader says, with the exact figure. */
  description: string;
}

interface ColumnChartProps {
  columns: Column[];
  valueAxis: string;
  labelAxis: string;
  formatTick: (value: number) => string;
  tone?: Tone;
  /** With these, a tap picks a column out. Without them, each column shows its value. */
  chosen?: number | null;
  onChoose?: (index: number | null) => void;
}

const HEIGHT = 120;
const HEADROOM = 20;
const TICK_WIDTH = 40;
const MOST_SECTIONS = 4;
const LETTER_WIDTH = 8;

/** The least of 1, 2, 5, 10, 20… that reaches `largest` in `MOST_SECTIONS` steps. */
function tickStep(largest: number): number {
  const least = Math.max(1, largest / MOST_SECTIONS);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= least) ?? 10);
}

export function ColumnChart({
  columns,
  valueAxis,
  labelAxis,
  formatTick,
  tone = "blue",
  chosen = null,
  onChoose,
}: ColumnChartProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const slot = (width - TICK_WIDTH) / columns.length;
  const barWidth = Math.min(slot * 0.64, 56);
  // The library counts `initialSpacing` twice in a browser, so the axis takes this margin instead.
  const axisWidth = TICK_WIDTH + (slot - barWidth) / 2;
  const largest = Math.max(1, ...columns.map(({ value }) => value));
  const step = tickStep(largest);
  const sections = Math.ceil(largest / step);
  const longestLabel = Math.max(...columns.map(({ label }) => label.length)) * LETTER_WIDTH;
  // A run of dates can skip labels where they would touch. The last always keeps its own.
  const labelEvery = onChoose && slot > 0 ? Math.ceil(longestLabel / slot) : 1;
  const small = { color: palette.secondary, fontFamily: font.regular, fontSize: 12 };

  return (
    <View>
      <Text variant="caption" tone="secondary">
        {valueAxis}
      </Text>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View aria-hidden style={styles.plot}>
          {width > 0 && (
            <BarChart
              data={columns.map(({ value }, index) => ({
                value,
                frontColor: palette[chosen === null || chosen === index ? tone : "neutral"].fill,
              }))}
              width={width - axisWidth}
              height={HEIGHT}
              yAxisExtraHeight={HEADROOM}
              barWidth={barWidth}
              spacing={slot - barWidth}
              initialSpacing={0}
              endSpacing={0}
              barBorderTopLeftRadius={4}
              barBorderTopRightRadius={4}
              maxValue={step * sections}
              noOfSections={sections}
              yAxisLabelTexts={Array.from({ length: sections + 1 }, (_, tick) =>
                formatTick(tick * step),
              )}
              yAxisLabelWidth={axisWidth}
              yAxisTextStyle={small}
              yAxisThickness={0}
              xAxisColor={palette.outline}
              rulesType="solid"
              rulesColor={palette.border}
              showValuesAsTopLabel={!onChoose}
              topLabelTextStyle={[small, { color: palette.text }]}
              disablePress
              disableScroll
            />
          )}
        </View>
        {/* The whole height of a column answers a tap and a screen reader, however short its bar. */}
        <View style={styles.columns}>
          {columns.map(({ label, description }, index) => (
            <View key={index} style={styles.column}>
              <Pressable
                role={onChoose ? "button" : "img"}
                aria-label={description}
                tabIndex={onChoose ? 0 : -1}
                onPress={() => onChoose?.(chosen === index ? null : index)}
                style={StyleSheet.absoluteFill}
              />
              {(columns.length - 1 - index) % labelEvery === 0 && (
                <Text
                  aria-hidden
                  maxFontSizeMultiplier={1.2}
                  style={[small, styles.label, labelEvery > 1 && { width: slot * labelEvery }]}
                >
                  {label}
                </Text>
              )}
            </View>
          ))}
        </View>
      </View>
      <Text variant="caption" tone="secondary" style={styles.labelAxis}>
        {labelAxis}
      </Text>
    </View>
  );
}

const PLOT_HEIGHT = HEIGHT + HEADROOM + space.sm;

const styles = StyleSheet.create({
  plot: { position: "absolute", left: 0, right: 0, height: PLOT_HEIGHT, pointerEvents: "none" },
  columns: { flexDirection: "row", marginLeft: TICK_WIDTH },
  column: { flex: 1, alignItems: "center", paddingTop: PLOT_HEIGHT },
  label: { lineHeight: 16, textAlign: "center", pointerEvents: "none" },
  labelAxis: { marginLeft: TICK_WIDTH, marginTop: space.xs, textAlign: "center" },
});
