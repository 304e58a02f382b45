import { RADIUS, SPACE, TOUCH } from '@Constants/sizes';
import { themedSheet } from '@Hooks/themedSheet';
import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from './Copy';
import { Note } from './Note';

interface FieldProps extends PropsWithChildren {
  label: string;
  error?: string;
}

/** A label above a control, and its error below. The control speaks its own label. */
export const Field: FC<FieldProps> = ({ label, error, children }) => (
  <View style={styles.field}>
    <Copy aria-hidden size="lead">
      {label}
    </Copy>
    {children}
    {error && <Note isError text={error} />}
  </View>
);

/** The filled box of every input. */
export const useFieldBox = themedSheet((palette) => ({
  box: {
    minHeight: TOUCH + 2,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.danger },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: palette.accent },
}));

const styles = StyleSheet.create({ field: { gap: SPACE.s } });
