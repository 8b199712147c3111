import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import { Column } from './layout';
import { Txt } from './Txt';

interface Props {
  /** Why the list ends here. */
  note?: string;
  pending?: boolean;
  onPress: () => void;
}

/** The foot of a list that is read in parts. */
export function ShowMore({ note, ...button }: Props): ReactElement {
  return (
    <Column gap="sm" style={styles.foot}>
      {note ? (
        <Txt kind="small" centred>
          {note}
        </Txt>
      ) : null}
      <Button label="Show more" look="outline" small online {...button} />
    </Column>
  );
}

const styles = StyleSheet.create({ foot: { alignItems: 'center', padding: space.ms } });
