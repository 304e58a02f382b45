import { SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { useWords } from '@Contexts/WordsProvider';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { pickerText } from './pickerValue';
import type { PickerFieldProps } from './types';

interface PickerFaceProps extends Pick<PickerFieldProps, 'mode' | 'value'> {
  isHidden?: boolean;
}

/** The field's value, in the app's language and time format. */
export const PickerFace: FC<PickerFaceProps> = ({ mode, value, isHidden }) => {
  const { isLargeText } = useLook();
  return (
    <View aria-hidden style={[styles.face, isHidden && styles.hidden]}>
      <Copy size={isLargeText ? 'body' : 'lead'} tone={value ? 'text' : 'muted'}>
        {pickerText(useWords(), mode, value)}
      </Copy>
      {!isLargeText && <Icon name={mode === 'time' ? 'clock' : 'calendar'} tone="accent" />}
    </View>
  );
};

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  hidden: { opacity: 0 },
});
