import { largestSizeOf, TYPE_SIZES, type Typeface, type TypeSize } from '@Constants/typeScale';
import { useLook } from '@Contexts/AppearanceProvider';
import { themedSheet } from '@Hooks/themedSheet';
import { fontFamilyOf, scalingSize } from '@Services/Typography/typography';
import { withWholeRanges } from '@Services/Typography/wholeRanges';
import { type FC, memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

export type Tone = 'text' | 'muted' | 'accent' | 'danger' | 'onButton';

interface CopyProps extends TextProps {
  size?: TypeSize;
  face?: Typeface;
  tone?: Tone;
  isCentred?: boolean;
  /** For text inside a drawing, which grows only as far as the drawing does. */
  largestScale?: number;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
}

const ThemedText: FC<CopyProps> = ({
  size = 'body',
  face = 'medium',
  tone = 'text',
  isCentred,
  largestScale,
  level,
  style,
  children,
  ...rest
}) => {
  const tones = useTones();
  const { isLargeText } = useLook();
  const hasRange = typeof children === 'string' && / \S+–/.test(children);
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      maxFontSizeMultiplier={largestScale ?? largestSizeOf(TYPE_SIZES[size]) / TYPE_SIZES[size]}
      style={[
        styles.text,
        styles[size],
        styles[face],
        tones[tone],
        isCentred && styles.centred,
        !!largestScale && scalingSize(TYPE_SIZES[size], TYPE_SIZES[size] * largestScale),
        style,
      ]}
    >
      {hasRange ? withWholeRanges(children, isLargeText) : children}
    </Text>
  );
};

/** All text of the app: in its typeface and palette, and as large as the system asks. */
export const Copy = memo(ThemedText);

const useTones = themedSheet((palette) => ({
  text: { color: palette.text },
  muted: { color: palette.muted },
  accent: { color: palette.accent },
  danger: { color: palette.danger },
  onButton: { color: palette.onButton },
}));

const styles = StyleSheet.create({
  // A name in a right-to-left script must not turn the sentence around it.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%', writingDirection: 'ltr' },
  centred: { textAlign: 'center' },
  small: scalingSize(TYPE_SIZES.small),
  body: scalingSize(TYPE_SIZES.body),
  lead: scalingSize(TYPE_SIZES.lead),
  heading: scalingSize(TYPE_SIZES.heading),
  title: scalingSize(TYPE_SIZES.title),
  digits: scalingSize(TYPE_SIZES.digits),
  regular: { fontFamily: fontFamilyOf('regular') },
  medium: { fontFamily: fontFamilyOf('medium') },
  strong: { fontFamily: fontFamilyOf('strong') },
});
