import { RADIUS, SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { themedSheet } from '@Hooks/themedSheet';
import { withCommas } from '@Utils/sentence';
import type { FC } from 'react';
import { View } from 'react-native';

import { Copy, type Tone } from './Copy';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface SettingRowProps {
  title: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the row one choice of several. */
  isChosen?: boolean;
  onPress: () => void;
}

/** A bordered row that leads on, or that is chosen. */
export const SettingRow: FC<SettingRowProps> = ({
  title,
  value,
  icon,
  tone,
  isChosen,
  onPress,
}) => {
  const styles = useSheet();
  const { isLargeText } = useLook();
  const isChoice = isChosen !== undefined;
  return (
    <Tappable
      label={withCommas(title, value)}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.row, isLargeText && styles.tight, isChosen && styles.chosen]}
    >
      {icon && !isLargeText && <Icon name={icon} tone={tone ?? 'accent'} size={22} />}
      <View style={styles.text}>
        <Copy tone={tone}>{title}</Copy>
        {value && (
          <Copy size="small" tone="muted">
            {value}
          </Copy>
        )}
      </View>
      {isChosen && <Icon name="check" tone="accent" />}
      {!isChoice && !isLargeText && <Icon name="chevron-right" tone="muted" />}
    </Tappable>
  );
};

const useSheet = themedSheet((palette) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  tight: { gap: SPACE.xs, paddingHorizontal: SPACE.s },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  text: { flex: 1 },
}));
