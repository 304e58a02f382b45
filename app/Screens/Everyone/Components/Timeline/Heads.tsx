import { Copy } from '@Components/Copy';
import { Swatch } from '@Components/Swatch';
import { SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { useHousehold } from '@Contexts/HouseholdProvider';
import { type FC, memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { BLOCK_INSET, type Grid } from './grid';

interface HeadsProps {
  grid: Grid;
  /** How far the columns are scrolled sideways. */
  offset: Animated.Value;
}

const Names: FC<HeadsProps> = ({ grid, offset }) => {
  const { palette } = useLook();
  const children = useHousehold((state) => state.children);
  const { axisWidth, railWidth, columnWidth, zoom } = grid;
  return (
    <View
      aria-hidden
      style={{ paddingLeft: axisWidth, paddingRight: railWidth, backgroundColor: palette.page }}
    >
      <View style={styles.window}>
        <Animated.View
          style={[styles.row, { transform: [{ translateX: Animated.multiply(offset, -1) }] }]}
        >
          {children.map(({ id, name, colorIndex }) => (
            <View
              key={id}
              style={[
                styles.head,
                { width: columnWidth - 2 * BLOCK_INSET, borderColor: palette.swatches[colorIndex] },
              ]}
            >
              <Swatch index={colorIndex} size={22} />
              <Copy size="small" face="strong" isCentred largestScale={zoom}>
                {name}
              </Copy>
            </View>
          ))}
        </Animated.View>
      </View>
    </View>
  );
};

export const Heads = memo(Names);

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  row: { flexDirection: 'row', alignSelf: 'flex-start' },
  head: {
    alignItems: 'center',
    gap: 2,
    marginHorizontal: BLOCK_INSET,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 3,
  },
});
