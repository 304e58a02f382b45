import { useWords } from '@Contexts/WordsProvider';
import { useNavigation } from '@react-navigation/native';
import { type FC, memo } from 'react';

import { Button } from './Button';

interface ExportButtonProps {
  /** None for the whole family. */
  childId?: string;
}

const OpenPreview: FC<ExportButtonProps> = ({ childId }) => {
  const navigation = useNavigation();
  return (
    <Button
      icon="share"
      label={useWords().t('action.exportPdf')}
      onPress={() => navigation.navigate('Export', { childId })}
    />
  );
};

export const ExportButton = memo(OpenPreview);
