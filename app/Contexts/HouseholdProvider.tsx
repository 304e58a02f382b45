import { createHousehold, type Household } from '@Services/Household/household';
import type { HouseholdState } from '@Services/Household/state';
import { createTimerMirror, type TimerMirror } from '@Services/Household/timerMirror';
import type { Services } from '@Services/services';
import { type FC, type PropsWithChildren, useState, useSyncExternalStore } from 'react';

import { createProvidedContext } from './providedContext';

interface HouseholdTools extends Omit<Services, 'store'> {
  household: Household;
  mirrorTimers: TimerMirror;
}

export const [ToolsContext, useServices] =
  createProvidedContext<HouseholdTools>('HouseholdProvider');

/** Renders again only when the selected value changes. */
export const useHousehold = <T,>(select: (state: HouseholdState) => T): T => {
  const { household } = useServices();
  return useSyncExternalStore(household.subscribe, () => select(household.getState()));
};

interface HouseholdProviderProps extends PropsWithChildren {
  services: Services;
}

export const HouseholdProvider: FC<HouseholdProviderProps> = ({ services, children }) => {
  const [tools] = useState(() => {
    const household = createHousehold(services);
    return { ...services, household, mirrorTimers: createTimerMirror(services, household) };
  });
  return <ToolsContext value={tools}>{children}</ToolsContext>;
};
