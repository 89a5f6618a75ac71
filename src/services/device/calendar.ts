import type { Calendar } from "../calendar";

export const calendar: Calendar = {};
