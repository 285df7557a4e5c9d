import { randomUUID } from "node:crypto";

import { Injectable } from "@nestjs/common";
import type { ListQuery, Page, ProfileQuestion } from "@sales-crm/domain";
import { and, eq, isNull } from "drizzle-orm";

import { found } from "../common/api-error";
import { deletion, live, lockLive } from "../common/live-rows";
import { paged } from "../common/paging";
import type { Records } from "../common/records.controller";
import { Database } from "../db/database";
import { profileQuestions as questions } from "../db/schema";
import { containsSearch } from "../db/sql";

type Input = Omit<ProfileQuestion, "id">;

@Injectable()
export class QuestionsService implements Records<ProfileQuestion, Input> {
  constructor(private readonly database: Database) {}

  list(query: ListQuery): Promise<Page<ProfileQuestion>> {
    const { orm } = this.database;
    const where = and(isNull(questions.deletedAt), containsSearch(questions.text, query.search));
    const rows = orm
      .select()
      .from(questions)
      .where(where)
      .orderBy(questions.order, questions.text, questions.id);
    return paged(rows, orm.$count(questions, where), query);
  }

  async get(id: string): Promise<ProfileQuestion> {
    return found(
      await this.database.orm.select().from(questions).where(live(questions, id)),
      "question",
    );
  }

  async create(input: Input): Promise<string> {
    const id = randomUUID();
    await this.database.write((tx, changedAt) =>
      tx.insert(questions).values({ id, ...input, changedAt }),
    );
    return id;
  }

  update(id: string, patch: Partial<Input>): Promise<void> {
    return this.database.write(async (tx, changedAt) => {
      const stored = await lockLive(tx, questions, id, "question");
      const { answers } = { ...stored, ...patch };
      const pastAnswers = [...stored.pastAnswers, ...stored.answers].filter(
        (answer) => !answers.includes(answer),
      );
      await tx
        .update(questions)
        .set({ ...patch, pastAnswers, changedAt })
        .where(eq(questions.id, id));
    });
  }

  remove(id: string): Promise<void> {
    return this.database.write(async (tx, stamp) => {
      await lockLive(tx, questions, id, "question");
      await tx.update(questions).set(deletion(stamp)).where(eq(questions.id, id));
    });
  }
}
