import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, FLOATING, makeStyles, space } from '../../theme';
import { useLayout } from '../hooks/useLayout';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Overlay } from './Overlay';
import { Scroller } from './Scroller';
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
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right };
  const { narrow, textScale } = useLayout();
  const sides = { paddingHorizontal: narrow ? space.md : space.lg };
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.centre, safeArea]}>
        <View style={[styles.dialog, { maxWidth: width * textScale }, holdsList && styles.tall]}>
          <Row style={[styles.header, sides]}>
            <Txt kind="title" role="heading" aria-level={2} numberOfLines={2} grow>
              {title}
            </Txt>
            <IconButton label="Close" icon={X} look="quiet" onPress={onClose} />
          </Row>
          {holdsList ? (
            <Column grow style={[styles.body, sides]}>
              {children}
            </Column>
          ) : (
            <Scroller contentContainerStyle={[styles.body, sides]}>{children}</Scroller>
          )}
          {footer ? <View style={[styles.footer, sides]}>{footer}</View> : null}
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
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  tall: { height: 680 },
  header: { paddingTop: 20, paddingBottom: space.ms },
  body: { gap: space.md, paddingBottom: space.lg },
  footer: {
    gap: space.ms,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: theme.border,
  },
}));
