import { RADIUS, SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { themedSheet } from '@Hooks/themedSheet';
import { type FC, memo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const TONES = { main: 'onButton', plain: 'accent', bare: 'accent', danger: 'danger' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Pill: FC<ButtonProps> = ({ label, onPress, kind = 'plain', icon, isBusy, style }) => {
  const styles = useSheet();
  const { isLargeText } = useLook();
  return (
    <Tappable
      label={label}
      onPress={onPress}
      aria-busy={isBusy}
      style={[styles.button, styles[kind], isLargeText && styles.tight, style]}
    >
      {icon && !isLargeText && (
        <Icon name={isBusy ? 'loader' : icon} tone={TONES[kind]} size={18} />
      )}
      <Copy tone={TONES[kind]} face="strong" isCentred>
        {label}
      </Copy>
    </Tappable>
  );
};

export const Button = memo(Pill);

const useSheet = themedSheet((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  tight: { paddingHorizontal: SPACE.xs },
  main: { backgroundColor: palette.button, borderColor: palette.buttonEdge },
  plain: { borderColor: palette.outline },
  bare: { borderColor: 'transparent', paddingHorizontal: SPACE.xs },
  danger: { borderColor: palette.danger },
}));
