import type { WakeEntry } from '@Hooks/useWakeEntry';
import { fromHhMm, toHhMm } from '@Planning/calendar';
import type { FC } from 'react';

import { PickerField } from './PickerField/PickerField';

interface WakePickerProps {
  label: string;
  wake: number;
  entry: WakeEntry;
}

export const WakePicker: FC<WakePickerProps> = ({ label, wake, entry: { refused, enter } }) => (
  <PickerField
    mode="time"
    label={label}
    value={toHhMm(refused ?? wake)}
    isInvalid={refused !== undefined}
    onChange={(value) => enter(fromHhMm(value))}
  />
);
