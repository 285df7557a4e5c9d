export * from "./builders";
export { Disk } from "./disk";
export { REP_PASSWORD } from "./fake/office";
export { FakeServer } from "./fake/server";
export * from "./head-office";
export * from "./network";
export * from "./tablet";
