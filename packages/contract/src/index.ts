export * from "./http";
export * from "./limits";
export * from "./looks";
