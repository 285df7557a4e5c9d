export { ApiClient } from "./api/api-client";
export { type Failure, NOT_OUR_SERVER, type Refusal, type Reply } from "./api/reply";
export type { Catalogue } from "./catalogue/catalogue";
export type { CustomerView } from "./customers/queries";
export type { SqlConnection, SqlValue } from "./database/connection";
export type { Topic } from "./database/local-database";
export { Engine, type EngineOptions } from "./engine";
export { RuleError, StorageError, messageOf } from "./errors";
export type { PlannedStop } from "./journeys/journeys";
export * from "./orders/draft";
export type { DraftSummary } from "./orders/drafts";
export { type Habits, quantityAgain, repeatOrder, sameQuantity } from "./orders/habits";
export {
  type DraftReview,
  LINE_REFUSED,
  type LineConcern,
  lineConcern,
  reviewDraft,
  wasRefused,
} from "./orders/review";
export type { OrderSummary, OrderView, SentOrderStatus } from "./orders/orders";
export { type OutboxItem, isSuperseded } from "./outbox/items";
export type { OutboxKind } from "./outbox/kinds";
export type { OutboxCounts, OutboxEntry } from "./outbox/outbox";
export { keepPictures } from "./pictures/keep-pictures";
export type { PictureCache } from "./pictures/picture-cache";
export type { PictureFolder } from "./pictures/picture-files";
export type { ProfileEntry } from "./profiles/profiles";
export type { Period } from "./reports/counted";
export type { MonthSales } from "./reports/reports";
export type { CustomerSurvey } from "./surveys/surveys";
export type { SyncStatus } from "./sync/sync";
