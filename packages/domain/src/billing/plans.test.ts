import { expect, test } from 'vitest';

import { getPlanSavingPercent } from './plans';

const monthlyPlan = { monthCount: 1, price: 9.99 } as const;

test('the saving compares a plan with the same time paid monthly', () => {
  expect(getPlanSavingPercent({ monthCount: 12, price: 95.99 }, [monthlyPlan])).toBe(20);
});

test('a dearer plan, or one without a monthly plan beside it, claims no saving', () => {
  expect(getPlanSavingPercent({ monthCount: 6, price: 70 }, [monthlyPlan])).toBe(0);
  expect(getPlanSavingPercent({ monthCount: 6, price: 50 }, [])).toBe(0);
});
