import { Copy } from '@Components/Copy';
import { SPACE } from '@Constants/sizes';
import { themedSheet } from '@Hooks/themedSheet';
import { type FC, memo } from 'react';

interface AwakeStretchProps {
  text: string;
}

const Stretch: FC<AwakeStretchProps> = ({ text }) => (
  <Copy size="small" tone="muted" style={useSheet().stretch}>
    {text}
  </Copy>
);

export const AwakeStretch = memo(Stretch);

const useSheet = themedSheet((palette) => ({
  stretch: {
    marginTop: SPACE.xs,
    marginLeft: 26,
    paddingLeft: 28,
    paddingVertical: SPACE.xs,
    borderLeftWidth: 2,
    borderColor: palette.rule,
  },
}));
