import { type ReportQuery, callOutcomeLabels } from "@sales-crm/domain";
import { type SQL, and, eq, getTableColumns, sql } from "drizzle-orm";
import type { PgColumn, PgSelect } from "drizzle-orm/pg-core";

import type { Orm } from "../db/database";
import {
  calls,
  customers,
  profileAnswers,
  profileQuestions,
  surveyResponses,
  surveys,
  territories,
  users,
} from "../db/schema";
import { inScope, scopeOf } from "../reports/scope";
import { companySettings } from "../settings/company-settings";
import { type CsvExport, type CsvRow, clockIn, inPages } from "./csv-download";

export type FieldworkFilter = Partial<ReportQuery>;

const PAGE_ROWS = 500;
const CUSTOMER_HEADERS = ["Customer code", "Customer", "Territory"];

const customerCells = sql<CsvRow>`json_build_array(${customers.code}, ${customers.name}, ${territories.name})`;

/** What the three exports share: the customer beside each record, the filter, and paging by `key`. */
async function aboutCustomers(
  orm: Orm,
  filter: FieldworkFilter,
  { time, customerId, key }: { time: PgColumn; customerId: PgColumn; key: [PgColumn, PgColumn] },
) {
  const { timeZone } = await companySettings(orm);
  const wanted = inScope(scopeOf(filter, timeZone), time, customerId);
  const beyond = ([first, second]: string[]): SQL =>
    sql`(${key[0]}, ${key[1]}) > (${first}, ${second})`;
  function page<Query extends PgSelect>(query: Query, after: string[] | undefined): Query {
    query
      .innerJoin(customers, eq(customers.id, customerId))
      .innerJoin(territories, eq(territories.id, customers.territoryId))
      .where(and(wanted, after && beyond(after)))
      .orderBy(...key)
      .limit(PAGE_ROWS);
    return query;
  }
  return { page, clock: clockIn(timeZone) };
}

export async function callsExport(orm: Orm, filter: FieldworkFilter): Promise<CsvExport> {
  const { at, id, customerId } = calls;
  const { page, clock } = await aboutCustomers(orm, filter, {
    time: at,
    customerId,
    key: [at, id],
  });
  const query = () =>
    orm
      .select({ ...getTableColumns(calls), customer: customerCells, rep: users.name })
      .from(calls)
      .innerJoin(users, eq(users.id, calls.userId))
      .$dynamic();
  return {
    headers: ["Time", ...CUSTOMER_HEADERS, "Rep", "Outcome", "Notes", "Next call date"],
    pages: inPages<Awaited<ReturnType<typeof query>>[number]>(
      (last) => page(query(), last && [last.at, last.id]),
      (rows) =>
        rows.map((call) => [
          clock(call.at),
          ...call.customer,
          call.rep,
          callOutcomeLabels[call.outcome],
          call.notes,
          call.nextCallDate,
        ]),
    ),
  };
}

export async function profileAnswersExport(orm: Orm, filter: FieldworkFilter): Promise<CsvExport> {
  const { updatedAt, customerId, questionId } = profileAnswers;
  const { page, clock } = await aboutCustomers(orm, filter, {
    time: updatedAt,
    customerId,
    key: [customerId, questionId],
  });
  const query = () =>
    orm
      .select({
        ...getTableColumns(profileAnswers),
        customer: customerCells,
        question: profileQuestions.text,
      })
      .from(profileAnswers)
      .innerJoin(profileQuestions, eq(profileQuestions.id, questionId))
      .$dynamic();
  return {
    headers: ["Time", ...CUSTOMER_HEADERS, "Question", "Answer"],
    pages: inPages<Awaited<ReturnType<typeof query>>[number]>(
      (last) => page(query(), last && [last.customerId, last.questionId]),
      (rows) =>
        rows.map((row) => [clock(row.updatedAt), ...row.customer, row.question, row.answer]),
    ),
  };
}

/** A row for each answer. One to a question that has since been removed shows the question's id. */
export async function surveyResponsesExport(orm: Orm, filter: FieldworkFilter): Promise<CsvExport> {
  const { submittedAt, customerId, surveyId, userId } = surveyResponses;
  const { page, clock } = await aboutCustomers(orm, filter, {
    time: submittedAt,
    customerId,
    key: [customerId, surveyId],
  });
  const { title, questions } = surveys;
  const query = () =>
    orm
      .select({
        ...getTableColumns(surveyResponses),
        customer: customerCells,
        rep: users.name,
        title,
        questions,
      })
      .from(surveyResponses)
      .innerJoin(users, eq(users.id, userId))
      .innerJoin(surveys, eq(surveys.id, surveyId))
      .$dynamic();
  return {
    headers: ["Time", ...CUSTOMER_HEADERS, "Rep", "Survey", "Question", "Answer"],
    pages: inPages<Awaited<ReturnType<typeof query>>[number]>(
      (last) => page(query(), last && [last.customerId, last.surveyId]),
      (rows) =>
        rows.flatMap((row) => {
          const head = [clock(row.submittedAt), ...row.customer, row.rep, row.title];
          const texts = new Map(row.questions.map(({ id, text }) => [id, text]));
          return [...new Set([...texts.keys(), ...Object.keys(row.answers)])]
            .filter((id) => Object.hasOwn(row.answers, id))
            .map((id) => [...head, texts.get(id) ?? id, row.answers[id]!]);
        }),
    ),
  };
}
