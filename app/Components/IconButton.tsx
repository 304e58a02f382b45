import type { FC } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export const IconButton: FC<IconButtonProps> = ({ label, icon, onPress }) => (
  <Tappable label={label} onPress={onPress} style={styles.button}>
    <Icon name={icon} size={22} />
  </Tappable>
);

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
