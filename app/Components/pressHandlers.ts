import type { PressableProps, Role } from 'react-native';

export const pressHandlers = (_role: Role, onPress: () => void): PressableProps => ({
  onPress: () => onPress(),
});
