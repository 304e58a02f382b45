import { useWords } from '@Contexts/WordsProvider';
import type { FC } from 'react';
import { Keyboard } from 'react-native';

import { useFieldBox } from '../Field';
import { Tappable } from '../Tappable';
import { PickerFace } from './PickerFace';
import { pickerText } from './pickerValue';
import type { PickerFieldProps } from './types';

interface PickerButtonProps extends PickerFieldProps {
  onOpen: () => void;
}

/** On a phone the field is a button that opens the system's picker. */
export const PickerButton: FC<PickerButtonProps> = ({ mode, label, value, isInvalid, onOpen }) => {
  const { box, invalid } = useFieldBox();
  return (
    <Tappable
      label={label}
      aria-valuetext={pickerText(useWords(), mode, value)}
      onPress={() => {
        Keyboard.dismiss();
        onOpen();
      }}
      style={[box, isInvalid && invalid]}
    >
      <PickerFace mode={mode} value={value} />
    </Tappable>
  );
};
