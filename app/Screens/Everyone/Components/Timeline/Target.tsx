import { type FC, memo } from 'react';
import { StyleSheet, View } from 'react-native';

export type Frame = Record<'left' | 'top' | 'width' | 'height', number>;

interface TargetProps extends Frame {
  itemKey: string;
  /** Without one, the target repeats another and a screen reader skips it. */
  label?: string;
  /** Blocks take a tap before the band or clash behind them. */
  isInFront?: boolean;
  onSelect: (itemKey: string) => void;
}

const TapArea: FC<TargetProps> = ({ itemKey, label, isInFront, onSelect, ...frame }) => (
  <View
    {...(label
      ? { accessible: true, role: 'listitem', 'aria-label': label }
      : { 'aria-hidden': true })}
    onStartShouldSetResponder={() => true}
    onResponderRelease={() => onSelect(itemKey)}
    style={[styles.target, isInFront && styles.front, frame]}
  />
);

/**
 * Lies over a part of the drawing. A tap shows its details, and a screen reader, which hears them
 * all in the label, meets it as an item of a list.
 */
export const Target = memo(TapArea);

const styles = StyleSheet.create({
  target: { position: 'absolute', cursor: 'pointer' },
  front: { zIndex: 1 },
});
