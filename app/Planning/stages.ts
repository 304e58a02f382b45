import { addMonths, type IsoDate } from './calendar';
import table from './stages.json';
import type { Stage } from './stageSchema';

export type { Stage };

/** A test validates the table against its schema, which spares every start-up the work. */
export const STAGES = table as Stage[];

/** A stage's minimum age is inclusive, and the last stage has no end. */
export const stageForAge = (months: number): Stage =>
  STAGES.reduce((found, stage) => (stage.minAgeMonths <= months ? stage : found));

export const nextStageDate = (birthDate: IsoDate, stage: Stage): IsoDate | null =>
  stage.maxAgeMonths === null ? null : addMonths(birthDate, stage.maxAgeMonths);

/** Under four months the plan is only a rough rhythm, which nobody should steer. */
export const isRoughRhythm = (stage: Stage): boolean => stage.id <= 2;
