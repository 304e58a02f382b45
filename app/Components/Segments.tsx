import { RADIUS, SPACE } from '@Constants/sizes';
import { themedSheet } from '@Hooks/themedSheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Copy } from './Copy';
import { Tappable } from './Tappable';

interface SegmentsProps<T> {
  /** Tabs switch a view; radios set a value. */
  role: 'tab' | 'radio';
  label?: string;
  options: { value: T; label: string }[];
  chosen: T;
  onChoose: (value: T) => void;
}

export const Segments = <T,>({
  role,
  label,
  options,
  chosen,
  onChoose,
}: SegmentsProps<T>): ReactElement => {
  const styles = useSheet();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === chosen;
        return (
          <Tappable
            key={option.label}
            role={role}
            label={option.label}
            {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: isChosen }}
            onPress={() => onChoose(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Copy
              isCentred
              face={isChosen ? 'strong' : 'medium'}
              tone={isChosen ? 'accent' : 'muted'}
            >
              {option.label}
            </Copy>
          </Tappable>
        );
      })}
    </View>
  );
};

const useSheet = themedSheet((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentTint },
}));
