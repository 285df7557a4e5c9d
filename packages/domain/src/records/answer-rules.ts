// What head office takes from a rep. A question may have changed while the answer was on its way,
// so every earlier version of it counts too.
import { dayInZone } from "../days";
import type { ProfileQuestion } from "./profile";
import {
  type Survey,
  type SurveyAnswers,
  type SurveyQuestion,
  type SurveyResponse,
  isSurveyActive,
  surveyAnswerProblem,
} from "./survey";

/** The rep's calendar is not known here, so any day that it was somewhere on Earth will do. */
const ZONES_OF_EARTH = ["Etc/GMT+12", "UTC", "Etc/GMT-14"];

export function profileAnswerProblem(
  question: (ProfileQuestion & { pastAnswers?: readonly string[] }) | undefined,
  answer: string,
): string | null {
  if (!question) return "Head office does not have this profile question";
  return question.answers.includes(answer) || question.pastAnswers?.includes(answer)
    ? null
    : `"${answer}" is not an answer to "${question.text}"`;
}

export function surveyResponseProblem(
  survey: (Survey & { pastQuestions?: readonly SurveyQuestion[][] }) | undefined,
  { answers, submittedAt }: Pick<SurveyResponse, "answers" | "submittedAt">,
): string | null {
  if (!survey) return "Head office does not have this survey";
  if (!ZONES_OF_EARTH.some((zone) => isSurveyActive(survey, dayInZone(submittedAt, zone)))) {
    return `"${survey.title}" runs from ${survey.activeFrom} to ${survey.activeTo}`;
  }
  const fitsAnEarlierOne = survey.pastQuestions?.some((past) => !firstProblem(past, answers));
  return fitsAnEarlierOne ? null : firstProblem(survey.questions, answers);
}

function firstProblem(questions: readonly SurveyQuestion[], answers: SurveyAnswers): string | null {
  for (const question of questions) {
    const problem = surveyAnswerProblem(question, answers[question.id]);
    if (problem) return `${question.text}: ${problem}`;
  }
  const stray = Object.keys(answers).find((key) => !questions.some(({ id }) => id === key));
  return stray === undefined ? null : `The survey has no question "${stray}"`;
}
