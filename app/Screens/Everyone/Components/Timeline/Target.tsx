import type { AgendaItem } from '@Planning/familyDay';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

interface TargetProps {
  item: AgendaItem;
  /** Without one, the target repeats another and a screen reader skips it. */
  label?: string;
  left: number;
  top: number;
  width: number;
  height: number;
  onSelect: (item: AgendaItem) => void;
}

/**
 * Lies over a part of the drawing. A tap shows its details, and a screen reader, which hears them
 * all in the label, meets it as an item of a list.
 */
export const Target: FC<TargetProps> = ({ item, label, onSelect, ...frame }) => (
  <View
    {...(label
      ? { accessible: true, role: 'listitem', 'aria-label': label }
      : { 'aria-hidden': true })}
    onStartShouldSetResponder={() => true}
    onResponderRelease={() => onSelect(item)}
    style={[styles.target, item.kind === 'block' && styles.front, frame]}
  />
);

const styles = StyleSheet.create({
  target: { position: 'absolute', cursor: 'pointer' },
  front: { zIndex: 1 },
});
