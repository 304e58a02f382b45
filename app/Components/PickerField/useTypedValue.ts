import { type ComponentProps, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { PickerFieldProps } from './types';

const DIGITS_IN = { time: 4, date: 8 };
const PAUSE_MS = 1200;

type InputProps = Pick<ComponentProps<'input'>, 'value' | 'onChange' | 'onKeyDown'> & {
  onBlur(): void;
};

/**
 * A browser reports a new value after every digit: on the way to 09:45 it passes 09:04. Typed
 * digits are therefore held until there are enough of them, or until Enter, a pause or leaving.
 */
export const useTypedValue = ({ mode, value, onChange }: PickerFieldProps): InputProps => {
  const [held, setHeld] = useState<string>();
  const digits = useRef(0);

  const commit = (next: string | undefined): void => {
    digits.current = 0;
    // An unfinished entry has no value. It stays in the input, and a time keeps its last one.
    setHeld(next === '' ? '' : undefined);
    if (next || (next === '' && mode === 'date')) onChange(next);
  };

  const commitHeld = useEffectEvent(() => commit(held));
  useEffect(() => {
    if (!held) return;
    const timeout = setTimeout(commitHeld, PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [held]);

  return {
    value: held ?? value,
    onKeyDown: ({ key }) => {
      if (/^\d$/.test(key)) digits.current += 1;
      else if (key === 'Enter') commit(held);
    },
    onChange: ({ target }) => {
      const isTyping = digits.current > 0 && digits.current < DIGITS_IN[mode];
      if (isTyping) setHeld(target.value);
      else commit(target.value);
    },
    onBlur: () => {
      commit(held);
      setHeld(undefined);
    },
  };
};
