// A phone maps its bytecode into memory, so code that has not run costs nothing and needs no separate bundle.
export * from "./deferredBundle";
