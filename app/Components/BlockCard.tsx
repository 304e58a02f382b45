import { BLOCK_ICONS } from '@Constants/drawings';
import { RADIUS, SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { useWords } from '@Contexts/WordsProvider';
import { type Block, type BlockType, isRest } from '@Planning/blocks';
import { blockDetail, blockName } from '@Utils/dayWords';
import { type FC, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from './Copy';
import { Drawing } from './Drawing';
import { IconLine } from './IconLine';

interface BlockCardProps {
  block: Block;
  /** Whose block it is, where that is not plain. */
  owner?: ReactNode;
  note?: string;
  isNow?: boolean;
}

const Tile: FC<{ type: BlockType }> = ({ type }) => {
  const { palette } = useLook();
  return (
    <View style={[styles.tile, { backgroundColor: palette.blocks[type].ink }]}>
      <Drawing path={BLOCK_ICONS[type]} color={palette.page} size={22} />
    </View>
  );
};
const IconTile = memo(Tile);

export const BlockCard: FC<BlockCardProps> = ({ block, owner, note, isNow }) => {
  const words = useWords();
  const { palette } = useLook();
  const { ink, tint } = palette.blocks[block.type];
  const detail = [isNow && words.t('day.now'), blockDetail(words, block), note]
    .filter(Boolean)
    .join(' · ');

  return (
    <IconLine
      icon={<IconTile type={block.type} />}
      style={[
        styles.card,
        isRest(block) && styles.rest,
        block.optional && styles.optional,
        { backgroundColor: tint, borderColor: isNow || block.optional ? ink : palette.cardEdge },
      ]}
    >
      {owner}
      <View style={styles.line}>
        <Copy face="strong">{blockName(words, block)}</Copy>
        <Copy style={{ color: ink }}>{words.range(block)}</Copy>
      </View>
      {detail !== '' && (
        <Copy size="small" tone="muted">
          {detail}
        </Copy>
      )}
    </IconLine>
  );
};

const styles = StyleSheet.create({
  card: { padding: 7, paddingRight: SPACE.s, borderRadius: RADIUS.card, borderWidth: 1.5 },
  rest: { paddingVertical: SPACE.m },
  optional: { borderStyle: 'dashed' },
  tile: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
});
