export * from "./catalogue";
export * from "./company";
export * from "./customers";
export * from "./fieldwork";
export * from "./office";
export * from "./orders";
