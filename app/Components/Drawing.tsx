import { DRAWING_SIDE } from '@Constants/drawings';
import { type FC, memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

interface DrawingProps {
  path: string;
  color: string;
  size: number;
  isFilled?: boolean;
}

export const strokedIn = (color: string): PathProps => ({
  fill: 'none',
  stroke: color,
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
});

const SizedDrawing: FC<DrawingProps> = ({ path, color, size, isFilled }) => (
  <Svg
    aria-hidden
    width={size}
    height={size}
    viewBox={`0 0 ${DRAWING_SIDE} ${DRAWING_SIDE}`}
    style={styles.drawing}
  >
    <Path d={path} {...(isFilled ? { fill: color } : strokedIn(color))} />
  </Svg>
);

/** One of the app's own icons or glyphs. */
export const Drawing = memo(SizedDrawing);

const styles = StyleSheet.create({ drawing: { flexShrink: 0 } });
