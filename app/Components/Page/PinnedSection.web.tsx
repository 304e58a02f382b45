import type { FC } from 'react';
import { View } from 'react-native';

import type { PinnedSectionProps } from './pinnedSectionProps';

export const PinnedSection: FC<PinnedSectionProps> = ({ head, style, children }) => (
  <View style={style}>
    <div style={{ position: 'sticky', top: 0, zIndex: 1 }}>{head}</div>
    {children}
  </View>
);
