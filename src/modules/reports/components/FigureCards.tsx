import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../../common/hooks/useLayout';
import { Panel, Row, TapCard, Txt } from '../../../common/ui';

const NARROWEST_CARD = 136;

interface Props {
  label: string;
  value: string;
  caption: string;
  /** Makes the card one choice of several. */
  choice?: { chosen: boolean; onPress: () => void };
}

export function FigureCard({ label, value, caption, choice }: Props): ReactElement {
  const { narrow, textScale } = useLayout();
  const style = [styles.card, narrow && styles.half, { minWidth: NARROWEST_CARD * textScale }];
  const words = (
    <>
      <Txt kind="small">{label}</Txt>
      <Txt kind={value.length > 11 ? 'heading' : 'title'} style={styles.value}>
        {value}
      </Txt>
      <Txt kind="small">{caption}</Txt>
    </>
  );
  return choice ? (
    <TapCard {...choice} role="radio" aria-checked={choice.chosen} style={style}>
      {words}
    </TapCard>
  ) : (
    <Panel role="group" aria-label={label} gap="none" style={style}>
      {words}
    </Panel>
  );
}

/** `choosing` names what its cards choose between, when they do. */
export function FigureCards(props: { choosing?: string; children: ReactNode }): ReactElement {
  const { narrow } = useLayout();
  const role = props.choosing ? 'radiogroup' : undefined;
  return (
    <Row wrap align="stretch" gap={narrow ? 'ms' : 'md'} role={role} aria-label={props.choosing}>
      {props.children}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: '20%' },
  half: { flexBasis: '40%' },
  value: { lineHeight: 32 },
});
