import { Button } from '@Components/Button';
import { Confirmation } from '@Components/Confirmation/Confirmation';
import { Note } from '@Components/Note';
import { Page } from '@Components/Page/Page';
import { TitleBar } from '@Components/Page/TitleBar';
import { useServices } from '@Contexts/HouseholdProvider';
import { useWords } from '@Contexts/WordsProvider';
import { MOST_CHILDREN } from '@Planning/child';
import type { RouteProps } from '@Types/routes';
import { type FC, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DetailsFields } from './Components/DetailsFields';
import { useChildForm } from './hooks/useChildForm';

export const ChildForm: FC<RouteProps<'ChildForm'>> = ({ route }) => {
  const { t } = useWords();
  const { household } = useServices();
  const { control, saved, save, remove, leaving } = useChildForm(route.params.childId);
  const [isFull] = useState(!saved && household.getState().children.length >= MOST_CHILDREN);
  const [isDeleting, setDeleting] = useState(false);
  const header = <TitleBar title={t(saved ? 'action.editChild' : 'action.addChild')} />;

  if (isFull) {
    return (
      <Page header={header}>
        <Note isError text={t('child.limit')} />
      </Page>
    );
  }

  return (
    <Page header={header}>
      <DetailsFields control={control} savedBirthDate={saved?.birthDate} />
      <Button kind="main" label={t('action.save')} onPress={save} style={styles.foot} />
      {saved && (
        <Button kind="danger" label={t('action.delete')} onPress={() => setDeleting(true)} />
      )}
      {saved && isDeleting && (
        <Confirmation
          title={t('child.deleteTitle', { name: saved.name })}
          body={t('child.deleteBody')}
          action={t('action.delete')}
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
      {leaving && (
        <Confirmation
          title={t('child.discardTitle')}
          body={t('child.discardBody')}
          action={t('child.discard')}
          onConfirm={leaving.discard}
          onClose={leaving.stay}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ foot: { marginTop: 'auto' } });
