import { SPACE } from '@Constants/sizes';
import type { TypeSize } from '@Constants/typeScale';
import type { Child } from '@Planning/child';
import { type FC, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from './Copy';
import { Swatch } from './Swatch';

interface ChildTagProps {
  child: Child;
  size: TypeSize;
}

const Tag: FC<ChildTagProps> = ({ child, size }) => (
  <View style={styles.tag}>
    <Swatch index={child.colorIndex} size={size === 'small' ? 16 : 20} />
    <Copy size={size}>{child.name}</Copy>
  </View>
);

export const ChildTag = memo(Tag);

const styles = StyleSheet.create({
  tag: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
