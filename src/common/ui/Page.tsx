import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, makeStyles, space } from '../../theme';
import { useLayout } from '../hooks/useLayout';
import { useScreens } from '../hooks/useScreens';
import { IconButton, IconsOnly } from './Button';
import { Column, Row } from './layout';
import { Scroller } from './Scroller';
import { Txt } from './Txt';

/** What a header, a few rows and pinned buttons need. In a lower window the page scrolls. */
const LEAST_HEIGHT = 520;

interface Props {
  title: string;
  subtitle?: string;
  /** Stands right after the title. */
  badge?: ReactNode;
  /** For a screen that is pushed onto its tab. */
  back?: boolean;
  /** Stands opposite the title, or under it where there is no room. A phone shows buttons as icons. */
  actions?: ReactNode;
  /** The whole page scrolls. Otherwise its content fills the screen and scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

export function Page(props: Props): ReactElement {
  const { title, subtitle, badge, back, actions, scrolls, children } = props;
  const styles = useStyles();
  const screens = useScreens();
  const { wide, narrow, textScale } = useLayout();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const leastHeight = LEAST_HEIGHT * textScale;
  const filled = { flex: 1, minHeight: height < leastHeight ? leastHeight : 0 };
  const margin = narrow ? space.md : space.lg;
  const padding = {
    gap: space.md,
    paddingTop: margin,
    paddingLeft: margin + (wide ? 0 : insets.left),
    paddingRight: margin + insets.right,
    paddingBottom: wide ? Math.max(margin, insets.bottom) : space.md,
  };

  return (
    <View role="main" style={styles.page}>
      <Scroller
        alwaysBounceVertical={Boolean(scrolls)}
        contentContainerStyle={[scrolls ? styles.scrolled : filled, padding]}
      >
        <Row wrap style={styles.header}>
          <Row style={[styles.heading, { flexBasis: 180 * textScale }]}>
            {back && (
              <IconButton label="Back" icon={ArrowLeft} look="outline" onPress={screens.back} />
            )}
            <Column gap="none" grow>
              <Row wrap style={styles.titleLine}>
                <Txt
                  kind={back ? 'title' : 'display'}
                  role="heading"
                  aria-level={1}
                  numberOfLines={2}
                  style={styles.title}
                >
                  {title}
                </Txt>
                {badge}
              </Row>
              {subtitle ? (
                <Txt kind="small" numberOfLines={3}>
                  {subtitle}
                </Txt>
              ) : null}
            </Column>
          </Row>
          <IconsOnly value={narrow}>{actions}</IconsOnly>
        </Row>
        {children}
      </Scroller>
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  page: { flex: 1, backgroundColor: theme.page },
  scrolled: { flexGrow: 1 },
  titleLine: { rowGap: space.xs },
  title: { flexShrink: 1 },
  header: { minHeight: CONTROL_HEIGHT, alignContent: 'center' },
  heading: { flexGrow: 100, flexShrink: 1 },
}));
