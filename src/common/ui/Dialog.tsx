import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, FLOATING, makeStyles, space } from '../../theme';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Overlay } from './Overlay';
import { Txt } from './Txt';

export interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  width?: number;
  /** The content scrolls by itself, so the dialog is tall and does not. */
  holdsList?: boolean;
}

/** Render it only while it is open, inside any dialog that opened it, as iOS requires. */
export function Dialog(props: DialogProps): ReactElement {
  const { title, onClose, children, footer, width = 520, holdsList } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
        <View style={[styles.dialog, { maxWidth: width }, holdsList && styles.tall]}>
          <Row style={styles.header}>
            <Txt kind="title" role="heading" aria-level={2} numberOfLines={2} grow>
              {title}
            </Txt>
            <IconButton label="Close" icon={X} look="quiet" onPress={onClose} />
          </Row>
          {holdsList ? (
            <Column grow style={styles.body}>
              {children}
            </Column>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(theme => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.ms,
    pointerEvents: 'box-none',
  },
  dialog: {
    ...FLOATING,
    width: '100%',
    maxHeight: '100%',
    borderRadius: corner.xl,
    backgroundColor: theme.card,
  },
  tall: { height: 680 },
  header: { padding: space.lg, paddingTop: 20, paddingBottom: space.ms },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: {
    gap: space.ms,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: theme.border,
  },
}));
