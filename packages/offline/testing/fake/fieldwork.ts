import {
  type CallUpload,
  type Journey,
  type ProfileAnswer,
  type Receipt,
  type SurveyResponseUpload,
  type User,
  profileAnswerKey,
  profileAnswerProblem,
  surveyResponseProblem,
} from "@sales-crm/domain";

import { surveyResponseKey } from "../../src/records/tables";
import { noteVisit, repsCustomer } from "./customers";
import { isLatestEdit, notInFuture, withPostedStamp } from "./edits";
import { ApiError } from "./refusal";
import type { Store } from "./store";

export const journeyKey = (userId: string, date: string): string => `${userId}:${date}`;

function refuseFor(problem: string | null): void {
  if (problem) throw new ApiError(422, "invalid_request", problem);
}

export function receiveCall(store: Store, rep: User, call: CallUpload): Receipt {
  const customer = repsCustomer(store, rep, call.customerId);
  const stored = store.row("calls", call.id)?.record;
  if (!stored) {
    const at = notInFuture(store, call.at);
    store.put("calls", call.id, { record: { ...call, at, userId: rep.id } });
    if (call.outcome === "visited") noteVisit(store, customer, at);
  } else if (stored.userId === rep.id && call.nextCallDate && !stored.nextCallDate) {
    store.put("calls", call.id, { record: { ...stored, nextCallDate: call.nextCallDate } });
  }
  return { id: call.id };
}

export function receiveResponse(store: Store, rep: User, response: SurveyResponseUpload): Receipt {
  repsCustomer(store, rep, response.customerId);
  const key = surveyResponseKey(response);
  const standing = store.row("surveyResponses", key)?.record;
  const record = standing ?? {
    ...response,
    userId: rep.id,
    submittedAt: notInFuture(store, response.submittedAt),
  };
  if (!standing)
    refuseFor(surveyResponseProblem(store.row("surveys", response.surveyId)?.record, record));
  store.put("surveyResponses", key, { record });
  return { id: response.id };
}

export function receiveAnswer(store: Store, rep: User, answer: ProfileAnswer): Receipt {
  repsCustomer(store, rep, answer.customerId);
  const question = store.row("profileQuestions", answer.questionId);
  refuseFor(
    profileAnswerProblem(
      question && { ...question.record, pastAnswers: question.pastAnswers },
      answer.answer,
    ),
  );
  keepLatest(store, "profileAnswers", profileAnswerKey(answer), answer);
  return { id: profileAnswerKey(answer) };
}

export function receiveJourney(store: Store, rep: User, journey: Journey): Receipt {
  keepLatest(store, "journeys", journeyKey(rep.id, journey.date), journey);
  return { id: journey.date };
}

function keepLatest(
  store: Store,
  name: "journeys" | "profileAnswers",
  key: string,
  posted: Journey | ProfileAnswer,
): void {
  const row = store.row(name, key);
  if (!isLatestEdit(store, row, posted.updatedAt)) return store.put(name, key);
  const record = { ...posted, updatedAt: notInFuture(store, posted.updatedAt) };
  store.put(name, key, { record, ...withPostedStamp(row, posted.updatedAt) });
}
