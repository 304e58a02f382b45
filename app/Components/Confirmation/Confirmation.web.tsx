import { useWords } from '@Contexts/WordsProvider';
import type { FC } from 'react';

import { Button } from '../Button';
import { Copy } from '../Copy';
import { Dialog } from '../Dialog';
import type { ConfirmationProps } from './types';

export const Confirmation: FC<ConfirmationProps> = ({
  title,
  body,
  action,
  onConfirm,
  onClose,
}) => (
  <Dialog title={title} onClose={onClose}>
    <Copy face="regular">{body}</Copy>
    <Button label={useWords().t('action.cancel')} onPress={onClose} />
    <Button
      kind="danger"
      label={action}
      onPress={() => {
        onClose();
        onConfirm();
      }}
    />
  </Dialog>
);
