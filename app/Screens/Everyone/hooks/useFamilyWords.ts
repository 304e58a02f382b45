import { createProvidedContext } from '@Contexts/providedContext';
import type { FamilyWords } from '@Utils/familyWords';

export const [FamilyWordsContext, useFamilyWords] =
  createProvidedContext<FamilyWords>('CombinedDayProvider');
