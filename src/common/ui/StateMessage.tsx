import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Mood } from '../../theme';
import { Button } from './Button';
import { IconTile, type IconType } from './IconTile';
import { Column } from './layout';
import { Txt } from './Txt';

interface Props {
  icon: IconType;
  title: string;
  /** What to do next. */
  advice: string;
  mood?: Mood;
  action?: { label: string; onPress: () => void };
}

/** Fills the place of content that is not there. */
export function StateMessage({ icon, title, advice, mood, action }: Props): ReactElement {
  return (
    <Column style={styles.centre}>
      <IconTile icon={icon} mood={mood} size={60} />
      <Column gap="xs" style={styles.words}>
        <Txt kind="heading" centred>
          {title}
        </Txt>
        <Txt ink="quiet" centred>
          {advice}
        </Txt>
      </Column>
      {action && <Button {...action} look="soft" />}
    </Column>
  );
}

export function NoMatches({ onClear }: { onClear?: () => void }): ReactElement {
  return (
    <StateMessage
      icon={SearchX}
      mood="neutral"
      title="No matches"
      advice="Try other words or fewer filters."
      action={onClear && { label: 'Show everything', onPress: onClear }}
    />
  );
}

export function NoAccess(): ReactElement {
  return (
    <StateMessage
      icon={Lock}
      mood="neutral"
      title="No access"
      advice="If you need to see this, ask an administrator."
    />
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  words: { maxWidth: 380 },
});
