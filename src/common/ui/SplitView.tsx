import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { Column, Panel, Row } from './layout';

interface Props {
  list: ReactNode;
  detail: ReactNode;
  /** Where only one fits, whether that is the detail. */
  showsDetail: boolean;
}

/** The detail keeps its place in the tree at every width, so rotating loses nothing typed in it. */
export function SplitView({ list, detail, showsDetail }: Props): ReactElement {
  const { wide } = useLayout();
  return (
    <Row grow align="stretch" gap="md">
      {(wide || !showsDetail) && (
        <Column grow={!wide || !detail} style={wide && Boolean(detail) && styles.list}>
          {list}
        </Column>
      )}
      {Boolean(detail) && (
        <Panel grow style={[styles.detail, !wide && !showsDetail && styles.hidden]}>
          {detail}
        </Panel>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { width: 310 },
  detail: { padding: 20 },
  hidden: { display: 'none' },
});
