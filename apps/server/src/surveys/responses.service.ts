import { Injectable } from "@nestjs/common";
import {
  type Instant,
  type SurveyAnswers,
  type SurveyQuestion,
  type SurveyResponseUpload,
  dayInZone,
  isSurveyActive,
  surveyAnswerProblem,
} from "@sales-crm/domain";
import { and, eq, or } from "drizzle-orm";

import type { Caller } from "../common/access";
import { unacceptable } from "../common/api-error";
import { lockOwnCustomer } from "../customers/reach";
import { Database } from "../db/database";
import { surveyResponses, surveys } from "../db/schema";
import { notAfter } from "../sync/stamps";

/** The rep's calendar is not known here, so any day that it was somewhere on Earth will do. */
const ZONES_OF_EARTH = ["Etc/GMT+12", "UTC", "Etc/GMT-14"];

@Injectable()
export class ResponsesService {
  constructor(private readonly database: Database) {}

  receive(caller: Caller, response: SurveyResponseUpload): Promise<void> {
    return this.database.write(async (tx, changedAt) => {
      const { id, customerId, surveyId } = response;
      await lockOwnCustomer(tx, caller, customerId);

      // The first response stands, and is stamped anew so that this tablet pulls it.
      const standing = await tx
        .update(surveyResponses)
        .set({ changedAt })
        .where(
          or(
            eq(surveyResponses.id, id),
            and(eq(surveyResponses.customerId, customerId), eq(surveyResponses.surveyId, surveyId)),
          ),
        )
        .returning({ id: surveyResponses.id });
      if (standing.length > 0) return;

      const [survey] = await tx.select().from(surveys).where(eq(surveys.id, surveyId)).for("share");
      const submittedAt = notAfter(changedAt, response.submittedAt);
      check(survey, response.answers, submittedAt);
      await tx
        .insert(surveyResponses)
        .values({ ...response, userId: caller.id, submittedAt, changedAt });
    });
  }
}

function check(
  survey: typeof surveys.$inferSelect | undefined,
  answers: SurveyAnswers,
  at: Instant,
): void {
  if (!survey) throw unacceptable("Head office does not have this survey");
  if (!ZONES_OF_EARTH.some((zone) => isSurveyActive(survey, dayInZone(at, zone)))) {
    throw unacceptable(`"${survey.title}" runs from ${survey.activeFrom} to ${survey.activeTo}`);
  }
  const problem = firstProblem(survey.questions, answers);
  if (problem && survey.pastQuestions.every((questions) => firstProblem(questions, answers))) {
    throw unacceptable(problem);
  }
}

function firstProblem(questions: readonly SurveyQuestion[], answers: SurveyAnswers): string | null {
  for (const question of questions) {
    const problem = surveyAnswerProblem(question, answers[question.id]);
    if (problem) return `${question.text}: ${problem}`;
  }
  const stray = Object.keys(answers).find((key) => !questions.some(({ id }) => id === key));
  return stray === undefined ? null : `The survey has no question "${stray}"`;
}
