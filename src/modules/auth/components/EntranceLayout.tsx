import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { inkOn } from '../../../../domain/organisation/brandColours';
import { CROPMARK_BRANDING } from '../../../../domain/organisation/organisation';
import { useLayout } from '../../../common/hooks/useLayout';
import { Column, Row, Scroller, Txt } from '../../../common/ui';
import { makeStyles, space, useTheme } from '../../../theme';
import { CropmarkLogo } from './CropmarkLogo';

const POSTER_INK = inkOn(CROPMARK_BRANDING.primaryColor);

interface Props {
  title: string;
  lead?: string;
  children: ReactNode;
}

/** The frame of every screen before sign-in, in Cropmark's own brand. */
export function EntranceLayout({ title, lead, children }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { wide, narrow } = useLayout();
  const tall = useWindowDimensions().height >= 1_000;
  return (
    <Column role="main" grow gap="none" style={[styles.screen, wide && styles.sideBySide]}>
      {(wide || (tall && !narrow)) && (
        <Column gap="xl" style={[styles.poster, wide ? styles.beside : styles.above]}>
          <CropmarkLogo size={wide ? 168 : 136} ink={POSTER_INK} />
          <Txt kind="display" style={styles.slogan}>
            {'The right print,\nin the right store,\non budget.'}
          </Txt>
        </Column>
      )}
      <Scroller style={styles.side} contentContainerStyle={styles.centre}>
        <Column style={styles.form}>
          <Row gap="sm" style={styles.wordmark}>
            <CropmarkLogo size={36} ink={theme.text} />
            <Txt kind="title">Cropmark</Txt>
          </Row>
          <Column gap="xs">
            <Txt kind="display" role="heading" aria-level={1}>
              {title}
            </Txt>
            {lead ? <Txt ink="quiet">{lead}</Txt> : null}
          </Column>
          {children}
        </Column>
      </Scroller>
    </Column>
  );
}

const useStyles = makeStyles(theme => ({
  screen: { backgroundColor: theme.page },
  sideBySide: { flexDirection: 'row' },
  beside: { width: '44%' },
  above: { flexDirection: 'row', alignItems: 'center' },
  poster: {
    justifyContent: 'center',
    padding: 64,
    backgroundColor: CROPMARK_BRANDING.primaryColor,
  },
  slogan: { color: POSTER_INK, fontSize: 38, lineHeight: 46 },
  side: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  form: { width: '100%', maxWidth: 400 },
  wordmark: { marginBottom: space.md },
}));
