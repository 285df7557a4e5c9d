import type { Day } from "@sales-crm/domain";
import type { CustomerSurvey, ProfileEntry } from "@sales-crm/offline";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SurveyRow } from "@/components/surveys/SurveyRow";
import { Text } from "@/components/ui";
import { ListCard } from "@/components/ui/ListCard";
import { space, themedStyles } from "@/lib/design";

interface PendingSurveysProps {
  customerId: string;
  surveys: CustomerSurvey[];
  today: Day;
}

export function PendingSurveys({ surveys, ...props }: PendingSurveysProps): ReactNode {
  const pending = surveys.filter(({ response }) => !response);
  return (
    <ListCard title="Pending surveys" items={pending} empty="No surveys to ask.">
      {(entry, index) => (
        <SurveyRow key={entry.survey.id} {...entry} {...props} divided={index > 0} />
      )}
    </ListCard>
  );
}

export function ProfileAnswers({ entries }: { entries: ProfileEntry[] }): ReactNode {
  const styles = useStyles();
  const answered = entries.filter(({ answer }) => answer !== null);
  return (
    <ListCard title="Profile answers" items={answered} empty="No profile answers yet.">
      {({ question, answer }, index) => (
        <View key={question.id} style={[styles.row, index > 0 && styles.divided]}>
          <Text tone="secondary" style={styles.words}>
            {question.text}
          </Text>
          <Text variant="strong" style={styles.words}>
            {answer}
          </Text>
        </View>
      )}
    </ListCard>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
  words: { maxWidth: "100%" },
}));
