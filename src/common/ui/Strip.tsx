import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Scroller } from './Scroller';

interface Props {
  /** The part to keep in view. */
  centreOn: RefObject<View | null>;
  /** Which part that is. The strip moves when this changes. */
  position: number;
  children: ReactNode;
}

/** One line that scrolls sideways. */
export function Strip({ centreOn, position, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const line = useRef<View>(null);
  const [room, setRoom] = useState(0);
  useEffect(() => {
    if (!line.current || room === 0) return;
    centreOn.current?.measureLayout(line.current, (left, _top, width) =>
      scroller.current?.scrollTo({ x: Math.max(left - (room - width) / 2, 0), animated: false }),
    );
  }, [centreOn, position, room]);

  return (
    <Scroller
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      style={styles.strip}
    >
      <View ref={line} collapsable={false}>
        {children}
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 0 } });
