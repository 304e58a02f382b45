import { z } from 'zod/v3';

const count = z.number().int().nonnegative();
const minutes = z.number().int().positive();

export const stageSchema = z
  .object({
    id: z.number().int().min(1).max(12),
    minAgeMonths: count,
    maxAgeMonths: count.nullable(),
    napCount: count,
    awakeWindowsMin: z.array(minutes).nonempty(),
    napLengthsMin: z.array(minutes),
    napOptional: z.boolean(),
    quietTimeMin: minutes.nullable(),
    feedsOrMeals: z.array(
      z.object({ type: z.enum(['feed', 'meal', 'snack']), offsetFromWakeMin: count }),
    ),
    explanationKey: z.string(),
  })
  .refine((stage) => stage.napLengthsMin.length === stage.napCount, 'One length for each nap')
  .refine(
    (stage) => stage.awakeWindowsMin.length === stage.napCount + (stage.quietTimeMin ? 2 : 1),
    'One awake window before each rest, and one before bed',
  );

export type Stage = z.infer<typeof stageSchema>;
