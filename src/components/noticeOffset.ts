import { createStore } from "@/state/store";

/** The height of the bars that the focused screen keeps notices under, or null on a page. */
export const noticeOffsetStore = createStore<number | null>(null);
