import { SWATCH_GLYPHS } from '@Constants/drawings';
import { useLook } from '@Contexts/AppearanceProvider';
import { type FC, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drawing } from './Drawing';

interface SwatchProps {
  index: number;
  size: number;
}

const Disc: FC<SwatchProps> = ({ index, size }) => {
  const { palette } = useLook();
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: palette.swatches[index] }]}
    >
      <Drawing isFilled path={SWATCH_GLYPHS[index]!} color={palette.page} size={size * 0.6} />
    </View>
  );
};

/** A child's colour, always with its glyph. */
export const Swatch = memo(Disc);

const styles = StyleSheet.create({
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
