import { Picker } from "@react-native-picker/picker";
import type { ProfileEntry } from "@sales-crm/offline";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";
import { font, radius, space, themedStyles, useIsNarrow, usePalette } from "@/lib/design";

export const NO_ANSWER = "";

interface AnswerWheelProps {
  entry: ProfileEntry;
  value: string;
  onChange: (answer: string) => void;
  divided: boolean;
}

/** A question beside the system's picker: a wheel on iOS, a scrolling list elsewhere. */
export function AnswerWheel({ entry, value, onChange, divided }: AnswerWheelProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const wide = !useIsNarrow();
  const { question, answer } = entry;
  // The stored answer stays on the wheel even if head office no longer offers it.
  const stored = answer ?? NO_ANSWER;
  const choices = question.answers.includes(stored)
    ? question.answers
    : [stored, ...question.answers];
  return (
    <View style={[styles.row, wide && styles.sideBySide, divided && styles.divided]}>
      <Text variant="strong" style={wide && styles.half}>
        {question.text}
      </Text>
      <View style={wide && styles.half}>
        <Picker
          accessibilityLabel={question.text}
          prompt={question.text}
          selectedValue={value}
          onValueChange={(choice) => onChange(choice)}
          dropdownIconColor={palette.secondary}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {choices.map((choice) => (
            <Picker.Item key={choice} value={choice} label={choice || "Not answered"} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  sideBySide: { flexDirection: "row", alignItems: "center" },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
  half: { flex: 1 },
  picker: {
    minHeight: 52,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: font.regular,
    fontSize: 16,
  },
  wheel: { height: 120, color: palette.text, fontFamily: font.regular, fontSize: 17 },
}));
