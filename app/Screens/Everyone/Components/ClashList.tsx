import { Copy } from '@Components/Copy';
import { SPACE } from '@Constants/sizes';
import { useWords } from '@Contexts/WordsProvider';
import type { Clash } from '@Planning/clashes';
import { type FC, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClashCard } from './ClashCard';

const GRADES = ['handsFull', 'together'] as const;

interface ClashListProps {
  clashes: Clash[];
}

/** Every clash, with the hands-full ones first. */
export const ClashList: FC<ClashListProps> = ({ clashes }) => {
  const { t } = useWords();
  if (clashes.length === 0) return null;
  return (
    <View style={styles.list}>
      <Copy level={2} size="heading">
        {t('clash.heading')}
      </Copy>
      {GRADES.map((grade) => {
        const graded = clashes.filter((clash) => clash.grade === grade);
        return (
          graded.length > 0 && (
            <Fragment key={grade}>
              <Copy face="regular" tone="muted" style={styles.hint}>
                {t(`clash.${grade}Hint`)}
              </Copy>
              {graded.map((clash, index) => (
                <ClashCard key={index} clash={clash} />
              ))}
            </Fragment>
          )
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({ list: { gap: SPACE.xs }, hint: { marginVertical: SPACE.xs } });
