import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, moodColours, space, useTheme } from '../../theme';
import { useOnline } from '../api/connection';
import { Row } from './layout';
import { Txt } from './Txt';

const ICONS = { info: Info, good: CircleCheck, caution: CircleAlert, danger: CircleAlert };

interface Props {
  mood: keyof typeof ICONS;
  /** Without one, nothing is shown. */
  message: string | null | undefined;
  action?: ReactNode;
}

export function Notice({ mood, message, action }: Props): ReactElement | null {
  const { ink, tint } = moodColours(useTheme(), mood);
  if (!message) return null;
  const Icon = ICONS[mood];
  return (
    <Row
      role={mood === 'danger' ? 'alert' : 'status'}
      gap="sm"
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon size={18} color={ink} />
      <Row grow wrap gap="sm">
        <Txt kind="control" style={[styles.message, { color: ink }]}>
          {message}
        </Txt>
        {action}
      </Row>
    </Row>
  );
}

/** Says why the buttons beside it are disabled. */
export function OfflineNotice(): ReactElement | null {
  const message = useOnline()
    ? null
    : 'This needs a connection. Nothing is sent until you reconnect and ask again.';
  return <Notice mood="caution" message={message} />;
}

const styles = StyleSheet.create({
  notice: { padding: space.ms, borderRadius: corner.md },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
