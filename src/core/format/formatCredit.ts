import type { Credit } from "@/core/catalog/credit";

export function formatCredit({ subject, author, license }: Credit): string {
  return `${subject}: ${author} · ${license}`;
}
