import { Card } from '@Components/Card';
import { Copy } from '@Components/Copy';
import { RADIUS, SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { useWords } from '@Contexts/WordsProvider';
import { themedSheet } from '@Hooks/themedSheet';
import type { RestWindow } from '@Planning/sharedRest';
import { lengthOf } from '@Planning/spans';
import type { FC } from 'react';
import { View } from 'react-native';

import { useFamilyWords } from '../hooks/useFamilyWords';

interface WindowCardProps {
  window: RestWindow;
  /** A line above it, which makes the card the page's headline. */
  lead?: string;
}

/** An all-resting window, in the blue of the timeline's band. */
export const WindowCard: FC<WindowCardProps> = ({ window, lead }) => {
  const { minutes } = useWords();
  const say = useFamilyWords();
  const styles = useSheet();
  const { palette } = useLook();
  const caveat = say.windowCaveat(window);
  return (
    <Card accessible={!!lead} ground="button" circles={palette.onButton}>
      {lead && <Copy tone="onButton">{lead}</Copy>}
      <Copy size={lead ? 'title' : 'lead'} face="strong" tone="onButton">
        {say.window(window)}
      </Copy>
      <View style={styles.line}>
        <Copy face="strong" style={styles.length}>
          {minutes(lengthOf(window))}
        </Copy>
        {caveat !== '' && (
          <Copy face="regular" tone="onButton">
            {caveat}
          </Copy>
        )}
      </View>
    </Card>
  );
};

const useSheet = themedSheet((palette) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
    rowGap: SPACE.xs,
  },
  length: {
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
    color: palette.button,
    backgroundColor: palette.onButton,
  },
}));
