/** The subscription terms, in the order that the Paywall lists them. */
export const PLAN_MONTH_COUNTS = [12, 6, 1] as const;
export type PlanMonthCount = (typeof PLAN_MONTH_COUNTS)[number];

interface PlanPrice {
  monthCount: PlanMonthCount;
  price: number;
}

/** The saving against paying monthly for the same time, as a whole percentage; 0 without one. */
export function getPlanSavingPercent(plan: PlanPrice, plans: readonly PlanPrice[]): number {
  const monthlyPrice = plans.find(({ monthCount }) => monthCount === 1)?.price;
  if (!monthlyPrice) return 0;
  return Math.max(0, Math.round(100 * (1 - plan.price / (monthlyPrice * plan.monthCount))));
}
