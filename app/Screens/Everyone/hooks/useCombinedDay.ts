import { useHousehold } from '@Contexts/HouseholdProvider';
import type { ChildDay } from '@Planning/child';
import { type AgendaItem, agendaOf, combineDays, type FamilyDay } from '@Planning/familyDay';
import { type RestSuggestion, suggestMoreRest } from '@Planning/moreRest';
import { useMemo, useState } from 'react';

interface CombinedDayState {
  days: ChildDay[];
  /** The day as planned. A preview never changes it. */
  family: FamilyDay;
  suggestion: RestSuggestion | null;
  /** The suggestion, while it is previewed. */
  preview?: RestSuggestion;
  /** The day that the timeline and the agenda show. */
  shown: FamilyDay;
  agenda: AgendaItem[];
  selected?: AgendaItem;
  select(item: AgendaItem | undefined): void;
  setPreviewing(isOn: boolean): void;
}

/** A preview and a selection belong to the plans they were made on, and end with them. */
export const useCombinedDay = (): CombinedDayState => {
  const days = useHousehold((state) => state.days);
  const family = useMemo(() => combineDays(days.map((day) => day.plan)), [days]);
  const suggestion = useMemo(() => suggestMoreRest(family.plans), [family]);

  const [previewed, setPreviewed] = useState<RestSuggestion | null>(null);
  const preview = (suggestion === previewed && suggestion) || undefined;
  const shown = useMemo(() => (preview ? combineDays(preview.plans) : family), [preview, family]);
  const agenda = useMemo(() => agendaOf(shown), [shown]);
  const [selection, select] = useState<AgendaItem>();

  return {
    days,
    family,
    suggestion,
    preview,
    shown,
    agenda,
    selected: agenda.find((item) => item === selection),
    select,
    setPreviewing: (isOn) => setPreviewed(isOn ? suggestion : null),
  };
};
