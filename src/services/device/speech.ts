import type { Speech } from "../speech";

export const speech: Speech = {};
