import { createProvidedContext } from '@Contexts/providedContext';
import type { ChildDay } from '@Planning/child';
import type { AgendaItem, FamilyDay } from '@Planning/familyDay';
import type { RestSuggestion } from '@Planning/moreRest';

/** What the timeline and the agenda show: the day as planned, or as a preview would make it. */
export interface ShownDay {
  family: FamilyDay;
  preview?: RestSuggestion;
}

export interface Selection {
  item: AgendaItem;
  of: FamilyDay;
}

interface CombinedDayState {
  days: ChildDay[];
  /** The day as planned. A preview never changes it. */
  family: FamilyDay;
  suggestion: RestSuggestion | null;
  shown: ShownDay;
  selected?: AgendaItem;
  setSelection(selection: Selection | undefined): void;
  setPreviewing(isOn: boolean): void;
}

export const [CombinedDayContext, useCombinedDay] =
  createProvidedContext<CombinedDayState>('CombinedDayProvider');
