import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Row, Tap, Txt } from '../../../../common/ui';
import { corner, makeStyles, SMALLEST_TARGET, space } from '../../../../theme';

interface Props {
  words: string;
  onPress?: () => void;
  onRemove: () => void;
}

/** One part of a rule, in words. */
export function RuleTag({ words, onPress, onRemove }: Props): ReactElement {
  const styles = useStyles();
  const text = (
    <Txt kind="control" ink="brandText">
      {words}
    </Txt>
  );
  return (
    <Row gap="none" style={styles.tag}>
      {onPress ? (
        <Tap onPress={onPress} style={styles.words}>
          {text}
        </Tap>
      ) : (
        <View style={styles.words}>{text}</View>
      )}
      <IconButton label={`Remove ${words}`} icon={X} onPress={onRemove} />
    </Row>
  );
}

const useStyles = makeStyles(theme => ({
  tag: { borderRadius: corner.md, backgroundColor: theme.brandTint },
  words: {
    flex: 1,
    minHeight: SMALLEST_TARGET,
    justifyContent: 'center',
    paddingLeft: space.ms,
    paddingVertical: space.xs,
  },
}));
