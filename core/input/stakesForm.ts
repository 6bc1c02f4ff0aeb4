import { z } from 'zod';
import { isInRange, LIMITS } from './limits';
import { createIntegerSchema, createIntegerTextSchema } from './numbers';

export const stakesFormSchema = z.object({
  stake: createIntegerTextSchema({
    blank: 'Enter the stake per match.',
    notInteger: 'Enter the stake as a whole number, in digits only, such as 10.',
  })
    .transform(Number)
    .refine(
      (stake) => isInRange(stake, LIMITS.stake),
      `The stake must be from ${LIMITS.stake.min} to ${LIMITS.stake.max}.`,
    ),
  pressTrigger: createIntegerSchema(LIMITS.pressTrigger),
});

export type StakesFormInput = z.input<typeof stakesFormSchema>;
export type Stakes = z.output<typeof stakesFormSchema>;

export function createStakesFormInput({ stake, pressTrigger }: Stakes): StakesFormInput {
  return { stake: String(stake), pressTrigger };
}
