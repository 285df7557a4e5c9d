import { Injectable } from "@nestjs/common";
import { type SurveyResponseUpload, surveyResponseProblem } from "@sales-crm/domain";
import { and, eq, or } from "drizzle-orm";

import type { Caller } from "../common/access";
import { unacceptable } from "../common/api-error";
import { lockOwnCustomer } from "../customers/reach";
import { Database } from "../db/database";
import { surveyResponses, surveys } from "../db/schema";
import { notAfter } from "../sync/stamps";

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
      const problem = surveyResponseProblem(survey, { ...response, submittedAt });
      if (problem) throw unacceptable(problem);
      await tx
        .insert(surveyResponses)
        .values({ ...response, userId: caller.id, submittedAt, changedAt });
    });
  }
}
