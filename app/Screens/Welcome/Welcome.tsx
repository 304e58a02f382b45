import { EmptyState } from '@Components/EmptyState';
import { Page } from '@Components/Page/Page';
import { useWords } from '@Contexts/WordsProvider';
import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';

export const Welcome: FC = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Page>
      <EmptyState
        title={t('welcome.title')}
        body={t('welcome.body')}
        action={{
          label: t('action.addChild'),
          onPress: () => navigation.navigate('ChildForm', {}),
        }}
      />
    </Page>
  );
};
