import { SPACE, TOUCH } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { useHousehold, useServices } from '@Contexts/HouseholdProvider';
import { useWords } from '@Contexts/WordsProvider';
import { ageInMonths } from '@Planning/calendar';
import type { Child } from '@Planning/child';
import { useNavigation } from '@react-navigation/native';
import { EVERYONE } from '@Services/Household/state';
import { ageText } from '@Utils/dayWords';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { Swatch } from '../Swatch';
import { TitleMenu } from './TitleMenu';

const ADD_CHILD = 'add';

interface SwitcherProps {
  /** The child on screen. None on the combined day. */
  current?: Child;
}

export const Switcher: FC<SwitcherProps> = ({ current }) => {
  const words = useWords();
  const { t } = words;
  const { isLargeText } = useLook();
  const navigation = useNavigation();
  const { household } = useServices();
  const children = useHousehold((state) => state.children);
  const today = useHousehold((state) => state.today);
  const name = current?.name ?? t('switcher.everyone');

  return (
    <TitleMenu
      label={t('switcher.label', { name })}
      entries={[
        ...children.map((child) => ({
          id: child.id,
          title: child.name,
          subtitle: ageText(words, ageInMonths(child.birthDate, today)),
          mark: <Swatch index={child.colorIndex} size={24} />,
          isCurrent: child.id === current?.id,
        })),
        {
          id: EVERYONE,
          title: t('switcher.everyone'),
          mark: <Icon name="users" tone="accent" size={24} />,
          isCurrent: !current,
        },
        {
          id: ADD_CHILD,
          title: t('action.addChild'),
          mark: <Icon name="plus" tone="accent" size={24} />,
        },
      ]}
      onSelect={(id) =>
        id === ADD_CHILD ? navigation.navigate('ChildForm', {}) : household.show(id)
      }
    >
      <View style={styles.face}>
        {current && !isLargeText && <Swatch index={current.colorIndex} size={28} />}
        <Copy size="title">{name}</Copy>
        <Icon name="chevron-down" tone="accent" size={22} />
      </View>
    </TitleMenu>
  );
};

const styles = StyleSheet.create({
  face: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
