import { type ProfileQuestion, profileAnswerKey, profileAnswerSchema } from "@sales-crm/domain";

import type { Context } from "../context";
import { requireCustomer } from "../customers/edit";
import { storeAndQueue } from "../outbox/items";
import { findRecord, selectRecords } from "../records/store";
import { valid } from "../validate";

export interface ProfileEntry {
  question: ProfileQuestion;
  /** It may be one that the question no longer offers. */
  answer: string | null;
}

export class Profiles {
  constructor(private readonly context: Context) {}

  /** Every question, in head office's order. */
  of(customerId: string): Promise<ProfileEntry[]> {
    return this.context.database.read(async (reader) => {
      const questions = await selectRecords(
        reader,
        "profileQuestions",
        "ORDER BY data ->> 'order', data ->> 'text'",
      );
      const given = await selectRecords(
        reader,
        "profileAnswers",
        "WHERE customerId = ?",
        customerId,
      );
      const answers = new Map(given.map(({ questionId, answer }) => [questionId, answer]));
      return questions.map((question) => ({ question, answer: answers.get(question.id) ?? null }));
    });
  }

  /** Takes answers by their question's id, and queues those that differ from what is stored. */
  async save(customerId: string, answers: Readonly<Record<string, string>>): Promise<void> {
    const { database, clock, requestSync } = this.context;
    await database.write(async (tx) => {
      await requireCustomer(tx, customerId);
      for (const [questionId, answer] of Object.entries(answers)) {
        const key = profileAnswerKey({ customerId, questionId });
        const before = await findRecord(tx, "profileAnswers", key);
        if (before?.answer === answer) continue;
        const updatedAt = clock.stampAfter(before?.updatedAt);
        const record = valid(profileAnswerSchema, { customerId, questionId, answer, updatedAt });
        await storeAndQueue(tx, "profile", record, clock.now());
      }
    });
    requestSync();
  }
}
