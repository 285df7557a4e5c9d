import {
  ALREADY_ANSWERED,
  type FormAnswer,
  type Survey,
  type SurveyResponse,
  isSurveyActive,
  surveyFormSchema,
} from "@sales-crm/domain";

import type { Context } from "../context";
import { requireCustomer } from "../customers/edit";
import { RuleError } from "../errors";
import { storeAndQueue } from "../outbox/items";
import { findRecord, selectRecords } from "../records/store";
import { surveyResponseKey } from "../records/tables";
import { valid } from "../validate";

export interface CustomerSurvey {
  survey: Survey;
  /** Null while the survey is pending. */
  response: SurveyResponse | null;
}

export class Surveys {
  constructor(private readonly context: Context) {}

  /** The surveys whose dates cover today, the first to close first. */
  activeFor(customerId: string): Promise<CustomerSurvey[]> {
    const today = this.context.clock.today();
    return this.context.database.read(async (reader) => {
      const surveys = await selectRecords(reader, "surveys", "ORDER BY data ->> 'activeTo', id");
      const responses = await selectRecords(
        reader,
        "surveyResponses",
        "WHERE customerId = ?",
        customerId,
      );
      return surveys
        .filter((survey) => isSurveyActive(survey, today))
        .map((survey) => ({
          survey,
          response: responses.find(({ surveyId }) => surveyId === survey.id) ?? null,
        }));
    });
  }

  /** Takes the survey as the rep saw it, and an answer for each of its questions in turn. */
  async submit(customerId: string, survey: Survey, given: readonly FormAnswer[]): Promise<void> {
    const { database, clock, newId, userId, requestSync } = this.context;
    if (!isSurveyActive(survey, clock.today()))
      throw new RuleError("This survey is not open today.");
    const { answers } = valid(surveyFormSchema(survey), { answers: given });
    const entries = survey.questions.map(({ id }, index) => [id, answers[index] ?? ""] as const);
    const response: SurveyResponse = {
      id: newId(),
      surveyId: survey.id,
      customerId,
      userId,
      answers: Object.fromEntries(entries.filter(([, answer]) => answer !== "")),
      submittedAt: clock.now(),
    };
    await database.write(async (tx) => {
      await requireCustomer(tx, customerId);
      if (await findRecord(tx, "surveyResponses", surveyResponseKey(response))) {
        throw new RuleError(ALREADY_ANSWERED);
      }
      await storeAndQueue(tx, "survey", response, response.submittedAt);
    });
    requestSync();
  }
}
