import { type QuestionResult, type SurveyResult, countOf, formatCount } from "@sales-crm/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ColumnChart } from "@/components/charts/ColumnChart";
import { RankedBar } from "@/components/charts/RankedBar";
import { Card, Text } from "@/components/ui";
import { space } from "@/lib/design";

export function SurveyResults({ surveys }: { surveys: SurveyResult[] }): ReactNode {
  return (
    <Card role="region" aria-label="Survey results" title="Survey results">
      {surveys.length === 0 && <Text tone="secondary">No survey ran in these weeks.</Text>}
      {surveys.map(({ surveyId, title, responses, questions }) => (
        <View key={surveyId} style={styles.survey}>
          <View>
            <Text role="heading" aria-level={3} variant="strong" tone="green">
              {title}
            </Text>
            <Text variant="caption" tone="secondary">
              {responses > 0 ? countOf(responses, "response") : "No responses yet"}
            </Text>
          </View>
          {responses > 0 && (
            <View style={styles.questions}>
              {questions.map((question) => (
                <View key={question.questionId} style={styles.question}>
                  <Text variant="strong">{question.text}</Text>
                  <AnswerBars bars={question.bars} />
                </View>
              ))}
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}

/** Whether every answer can stand under a column of its own, even on a phone. */
const fitUnderColumns = (bars: QuestionResult["bars"]): boolean =>
  bars.every(({ answer }) => answer.length * bars.length <= 48);

function AnswerBars({ bars }: Pick<QuestionResult, "bars">): ReactNode {
  if (fitUnderColumns(bars)) {
    return (
      <ColumnChart
        tone="green"
        valueAxis="Responses"
        labelAxis="Answer"
        formatTick={formatCount}
        columns={bars.map(({ answer, count }) => ({
          label: answer,
          value: count,
          description: `${answer}: ${countOf(count, "response")}`,
        }))}
      />
    );
  }
  const largest = Math.max(...bars.map(({ count }) => count));
  return (
    <View>
      {bars.map(({ answer, count }) => (
        <RankedBar
          key={answer}
          tone="green"
          name={answer}
          figure={countOf(count, "response")}
          value={count}
          largest={largest}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  survey: { gap: space.md },
  questions: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xxxl, rowGap: space.lg },
  question: { flexGrow: 1, flexShrink: 1, flexBasis: 320, maxWidth: 560, gap: space.sm },
});
