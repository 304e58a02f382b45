import { SPACE } from '@Constants/sizes';
import { announce } from '@Services/announce';
import { type FC, useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { Copy } from './Copy';
import { Icon } from './Icon';
import { IconLine } from './IconLine';

interface NoteProps {
  text: string;
  /** An error is also spoken, once. */
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const Note: FC<NoteProps> = ({ text, isError, action }) => {
  useEffect(() => {
    // A browser speaks the alert role by itself.
    if (isError && Platform.OS !== 'web') announce(text);
  }, [isError, text]);

  const tone = isError ? 'danger' : 'muted';
  return (
    <Card ground={isError ? 'dangerTint' : 'card'} style={styles.note}>
      <IconLine isTopAligned icon={<Icon name={isError ? 'alert-circle' : 'info'} tone={tone} />}>
        <Copy
          role={isError ? 'alert' : undefined}
          face="regular"
          tone={isError ? 'danger' : 'text'}
        >
          {text}
        </Copy>
      </IconLine>
      {action && <Button {...action} />}
    </Card>
  );
};

const styles = StyleSheet.create({ note: { gap: SPACE.s, padding: SPACE.s } });
