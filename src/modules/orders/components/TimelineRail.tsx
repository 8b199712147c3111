import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row, Txt } from '../../../common/ui';
import { corner, makeStyles, space, useTheme } from '../../../theme';

export interface Milestone {
  state: 'done' | 'stopped' | 'current' | 'ahead';
  title: string;
  caption?: string;
  detail?: string;
}

export function TimelineRail({ milestones }: { milestones: Milestone[] }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View role="list" aria-label="Timeline">
      {milestones.map(({ state, title, caption, detail }, index) => (
        <Row key={index} role="listitem" align="stretch">
          <View style={styles.rail}>
            <View style={[styles.dot, styles[state]]}>
              {state === 'done' && <Check size={13} strokeWidth={3} color={theme.card} />}
              {state === 'stopped' && <X size={13} strokeWidth={3} color={theme.card} />}
            </View>
            {index < milestones.length - 1 && <View style={styles.line} />}
          </View>
          <Column gap="none" grow style={styles.words}>
            <Txt kind="strong" ink={state === 'ahead' ? 'quiet' : 'text'}>
              {title}
            </Txt>
            {caption ? <Txt kind="small">{caption}</Txt> : null}
            {detail ? <Txt>{detail}</Txt> : null}
          </Column>
        </Row>
      ))}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  rail: { alignItems: 'center' },
  dot: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  done: { backgroundColor: theme.brandText },
  stopped: { backgroundColor: theme.danger },
  current: { borderWidth: 6, borderColor: theme.brandText },
  ahead: { borderWidth: 2, borderColor: theme.fieldBorder },
  line: { flex: 1, width: 2, backgroundColor: theme.border },
  words: { paddingBottom: space.ms },
}));
