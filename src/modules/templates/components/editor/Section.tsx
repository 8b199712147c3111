import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Txt } from '../../../../common/ui';
import { space } from '../../../../theme';

/** Its sections stand side by side where the panel is wide enough. */
export function Sections({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap align="flex-start" style={styles.sections}>
      {children}
    </Row>
  );
}

export function Section({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="ms" style={styles.section}>
      {title !== undefined && (
        <Txt kind="strong" role="heading" aria-level={2}>
          {title}
        </Txt>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  sections: { columnGap: space.lg, rowGap: 20 },
  section: { flexGrow: 1, flexShrink: 1, flexBasis: 290, minWidth: 0 },
});
