import { Injectable } from "@nestjs/common";
import { type ProfileAnswer, profileAnswerProblem } from "@sales-crm/domain";
import { and, eq } from "drizzle-orm";

import type { Caller } from "../common/access";
import { unacceptable } from "../common/api-error";
import { lockOwnCustomer } from "../customers/reach";
import { Database, type Orm } from "../db/database";
import { profileAnswers, profileQuestions } from "../db/schema";
import { winningStamp } from "../sync/stamps";

@Injectable()
export class AnswersService {
  constructor(private readonly database: Database) {}

  receive(caller: Caller, answer: ProfileAnswer): Promise<void> {
    return this.database.write(async (tx, changedAt) => {
      await lockOwnCustomer(tx, caller, answer.customerId);
      await checkOffered(tx, answer);
      const { customerId, questionId } = profileAnswers;
      const [stored] = await tx
        .select()
        .from(profileAnswers)
        .where(and(eq(customerId, answer.customerId), eq(questionId, answer.questionId)));
      const updatedAt = await winningStamp(tx, changedAt, answer, stored);
      const winner = { ...(updatedAt ? { ...answer, updatedAt } : stored!), changedAt };
      await tx
        .insert(profileAnswers)
        .values(winner)
        .onConflictDoUpdate({ target: [customerId, questionId], set: winner });
    });
  }
}

async function checkOffered(tx: Orm, { questionId, answer }: ProfileAnswer): Promise<void> {
  const [question] = await tx
    .select()
    .from(profileQuestions)
    .where(eq(profileQuestions.id, questionId));
  const problem = profileAnswerProblem(question, answer);
  if (problem) throw unacceptable(problem);
}
