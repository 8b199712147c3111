import Copy from 'lucide-react-native/icons/copy';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StoredBrandKit, Template } from '../../../../domain/templates/stored';
import { formatTrim } from '../../../../domain/templates/trimWords';
import { countOf, dotted } from '../../../../domain/words';
import { Column, IconButton, Panel, Pill, Row, Tap, Txt } from '../../../common/ui';
import { corner, makeStyles, space, useTheme } from '../../../theme';
import { useDraftArtwork, useReview } from '../hooks/useDraftArtwork';
import { standingOf } from '../services/standing';
import { FittedArtwork } from './FittedArtwork';

const PICTURE_HEIGHT = 190;

interface Props {
  template: Template;
  kit: StoredBrandKit;
  width: number;
  onOpen: () => void;
  onCopy: () => void;
  onDelete: () => void;
}

export function TemplateCard({ template, kit, width, ...on }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { name, trim, pages, fields, images } = template;
  const draft = { design: template, images, kit };
  const artwork = useDraftArtwork(draft, 'sample').data;
  // A change of logo can spoil a design that was sound when it was published.
  const spoilt = Boolean(useReview(draft)?.faults.length) && !template.unpublished;

  return (
    <Panel role="listitem" gap="none" style={[styles.card, { width }]}>
      <Tap aria-label={name} onPress={on.onOpen}>
        <View style={styles.picture}>
          {artwork && pages[0] ? (
            <FittedArtwork
              artwork={artwork}
              layout={artwork.sketch(template, pages[0]).layout}
              box={{ width: width - 2 * space.xl, height: PICTURE_HEIGHT - 2 * space.md }}
            />
          ) : (
            <LayoutTemplate size={28} color={theme.quiet} />
          )}
        </View>
        <Column gap="none" style={styles.words}>
          <Txt kind="strong" numberOfLines={1}>
            {name}
          </Txt>
          <Txt kind="small" numberOfLines={1}>
            {dotted(
              formatTrim(trim),
              countOf(pages.length, 'page'),
              countOf(fields.length, 'field'),
            )}
          </Txt>
        </Column>
      </Tap>
      <Row gap="none" style={styles.foot}>
        <Row grow>
          {spoilt ? (
            <Pill label="Cannot be ordered" mood="danger" />
          ) : (
            <Pill {...standingOf(template)} />
          )}
        </Row>
        <IconButton label={`Copy ${name}`} icon={Copy} onPress={on.onCopy} />
        <IconButton label={`Delete ${name}`} icon={Trash} onPress={on.onDelete} />
      </Row>
    </Panel>
  );
}

const useStyles = makeStyles(theme => ({
  card: { padding: space.sm, paddingBottom: space.xs },
  picture: {
    height: PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    backgroundColor: theme.well,
  },
  words: { paddingHorizontal: space.sm, paddingTop: space.ms },
  foot: { paddingLeft: space.sm },
}));
