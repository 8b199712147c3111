import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Overlay, Row, Txt } from '../../../common/ui';
import { corner, FLOATING, makeStyles, space } from '../../../theme';

/** A drag this far, or a flick this fast, closes the sheet. */
const CLOSING_DISTANCE = 140;
const CLOSING_VELOCITY = 1_200;

function slide(offset: Animated.Value, toValue: number, then?: () => void): void {
  Animated.timing(offset, {
    toValue,
    duration: 200,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start(({ finished }) => finished && then?.());
}

interface Props {
  title: string;
  /** Stands beside the Close button. */
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({ title, action, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(height));
  useEffect(() => slide(offset, 0), [offset]);
  const close = (): void => slide(offset, height, onClose);

  const drag = usePanGesture({
    activeOffsetY: [-8, 8],
    onUpdate: ({ translationY }) => offset.setValue(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY) close();
      else slide(offset, 0);
    },
  });

  const position = {
    paddingBottom: Math.max(insets.bottom, space.lg),
    transform: [{ translateY: offset }],
  };
  return (
    <Overlay label={title} onClose={close}>
      {/* A modal is outside the app's view tree on Android, so gestures need a root in it. */}
      <GestureHandlerRootView style={[styles.foot, { paddingTop: insets.top + space.lg }]}>
        <Animated.View style={[styles.sheet, position]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.grip} />
              <Row>
                <Txt kind="title" role="heading" aria-level={2} grow>
                  {title}
                </Txt>
                {action}
                <IconButton label="Close" icon={X} look="quiet" onPress={close} />
              </Row>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const useStyles = makeStyles(theme => ({
  foot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...FLOATING,
    width: '100%',
    maxWidth: 1_020,
    flexShrink: 1,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    backgroundColor: theme.card,
  },
  header: { gap: space.sm, paddingTop: 10, paddingBottom: space.ms },
  grip: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    borderRadius: corner.pill,
    backgroundColor: theme.fieldBorder,
  },
}));
