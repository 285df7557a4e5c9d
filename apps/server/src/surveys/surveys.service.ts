import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { Injectable } from "@nestjs/common";
import {
  type ListQuery,
  type OfficeSurvey,
  type Page,
  type Survey,
  type SurveyQuestion,
  surveyInputSchema,
} from "@sales-crm/domain";
import { type SQL, and, desc, eq, getTableColumns, isNull } from "drizzle-orm";

import { found } from "../common/api-error";
import { inUse } from "../common/conflicts";
import { deletion, live, lockLive } from "../common/live-rows";
import { paged } from "../common/paging";
import type { Records } from "../common/records.controller";
import { validated } from "../common/validation";
import { Database } from "../db/database";
import { surveyResponses, surveys } from "../db/schema";
import { containsSearch } from "../db/sql";

type Input = Omit<Survey, "id">;

@Injectable()
export class SurveysService implements Records<OfficeSurvey, Input> {
  constructor(private readonly database: Database) {}

  list(query: ListQuery): Promise<Page<OfficeSurvey>> {
    const where = and(isNull(surveys.deletedAt), containsSearch(surveys.title, query.search));
    const rows = this.select(where).orderBy(desc(surveys.activeFrom), surveys.id);
    return paged(rows, this.database.orm.$count(surveys, where), query);
  }

  async get(id: string): Promise<OfficeSurvey> {
    return found(await this.select(live(surveys, id)), "survey");
  }

  async create(input: Input): Promise<string> {
    const id = randomUUID();
    await this.database.write((tx, changedAt) =>
      tx.insert(surveys).values({ id, ...input, changedAt }),
    );
    return id;
  }

  update(id: string, patch: Partial<Input>): Promise<void> {
    return this.database.write(async (tx, changedAt) => {
      const stored = await lockLive(tx, surveys, id, "survey");
      const survey = validated(surveyInputSchema, { ...stored, ...patch });
      const pastQuestions = [...stored.pastQuestions];
      if (!isDeepStrictEqual(survey.questions, stored.questions)) {
        if ((await tx.$count(surveyResponses, eq(surveyResponses.surveyId, id))) > 0) {
          checkStillAsked(stored.questions, survey.questions);
        }
        pastQuestions.push(stored.questions);
      }
      await tx
        .update(surveys)
        .set({ ...survey, pastQuestions, changedAt })
        .where(eq(surveys.id, id));
    });
  }

  remove(id: string): Promise<void> {
    return this.database.write(async (tx, stamp) => {
      await lockLive(tx, surveys, id, "survey");
      await tx.update(surveys).set(deletion(stamp)).where(eq(surveys.id, id));
    });
  }

  private select(where: SQL | undefined) {
    const { orm } = this.database;
    const responseCount = orm.$count(surveyResponses, eq(surveyResponses.surveyId, surveys.id));
    return orm
      .select({ ...getTableColumns(surveys), responseCount })
      .from(surveys)
      .where(where);
  }
}

/**
 * Answers are kept by their question's id, and would lose their meaning with it or with its type.
 */
function checkStillAsked(before: SurveyQuestion[], after: SurveyQuestion[]): void {
  const lost = before.find(
    (old) => !after.some(({ id, type }) => id === old.id && type === old.type),
  );
  if (lost) {
    throw inUse(
      `"${lost.text}" has been answered, so it cannot be removed or change its type`,
      "questions",
    );
  }
}
