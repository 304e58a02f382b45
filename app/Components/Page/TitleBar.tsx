import { SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { useWords } from '@Contexts/WordsProvider';
import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from '../Copy';
import { IconButton } from '../IconButton';

interface TitleBarProps {
  title: string;
}

/** The header of every screen that has a way back. */
export const TitleBar: FC<TitleBarProps> = ({ title }) => {
  const navigation = useNavigation();
  const { isLargeText } = useLook();
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      <View style={styles.back}>
        <IconButton
          icon="arrow-left"
          label={useWords().t('action.back')}
          onPress={navigation.goBack}
        />
      </View>
      <Copy level={1} size="title">
        {title}
      </Copy>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACE.xs, paddingBottom: SPACE.s },
  stack: { alignItems: 'flex-start' },
  back: { marginLeft: -SPACE.s },
});
