import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Wallpaper from 'lucide-react-native/icons/wallpaper';
import type { ReactElement } from 'react';
import type { TemplateElement } from '../../../../../domain/templates/element';
import { isBlank } from '../../../../../domain/templates/template';
import { dotted } from '../../../../../domain/words';
import {
  Column,
  IconButton,
  IconTile,
  Row,
  StateMessage,
  Tap,
  ToggleButton,
  Txt,
} from '../../../../common/ui';
import { corner, makeStyles, space } from '../../../../theme';
import type { Editor } from '../../hooks/useEditor';
import { restack, toggleLock } from '../../services/designEdits';
import { elementName, kindOf } from '../../services/elementWords';
import { ELEMENT_ICONS } from './elementIcons';

interface LayerProps {
  editor: Editor;
  element: TemplateElement;
  problem: string | undefined;
}

function Layer({ editor, element, problem }: LayerProps): ReactElement {
  const styles = useStyles();
  const { design, page, kit, edit } = editor;
  const name = elementName(element, design.fields);
  const chosen = element === editor.selected;
  const locked = editor.isLocked(element);
  const font = element.type === 'text' ? kit.fonts.find(({ id }) => id === element.fontId) : null;
  const swatch =
    'swatchId' in element ? kit.swatches.find(({ id }) => id === element.swatchId) : null;
  const detail = problem ?? dotted(font?.name, swatch?.name);

  return (
    <Row role="listitem" gap="none" style={[styles.layer, chosen && styles.chosen]}>
      <Tap
        aria-label={name}
        onPress={() => (chosen ? editor.showTab('element') : editor.select(element.id))}
        style={styles.name}
      >
        <IconTile
          icon={ELEMENT_ICONS[kindOf(element)]}
          mood={problem ? 'danger' : 'neutral'}
          size={36}
        />
        <Column gap="none" grow>
          <Txt kind="control" numberOfLines={1}>
            {name}
          </Txt>
          {detail ? (
            <Txt kind="small" ink={problem ? 'danger' : 'quiet'} numberOfLines={1}>
              {detail}
            </Txt>
          ) : null}
        </Column>
      </Tap>
      {chosen && (
        <>
          <IconButton
            label="Bring forward"
            icon={ChevronUp}
            disabled={locked || element === page.elements.at(-1)}
            onPress={() => edit(restack(element.id, 1))}
          />
          <IconButton
            label="Send backward"
            icon={ChevronDown}
            disabled={locked || element === page.elements[0]}
            onPress={() => edit(restack(element.id, -1))}
          />
        </>
      )}
      <ToggleButton
        label={`Lock ${name}`}
        icon={locked ? Lock : LockOpen}
        value={locked}
        onChange={() => edit(toggleLock(element.id))}
      />
    </Row>
  );
}

interface Props {
  editor: Editor;
  problems: ReadonlyMap<string, string> | undefined;
}

export function LayersPanel({ editor, problems }: Props): ReactElement {
  const styles = useStyles();
  const topFirst = [...editor.page.elements].reverse();
  const { background } = editor.page;
  if (isBlank(editor.page)) {
    return (
      <StateMessage
        icon={Layers}
        title="Nothing on this page yet"
        advice="Add text, a picture or a shape, or start from your designer's artwork."
        action={{ label: 'Choose a background', onPress: () => editor.showTab('setup') }}
      />
    );
  }
  return (
    <Column role="list" aria-label="Layers, top first" gap="none" style={styles.list}>
      {topFirst.map(element => (
        <Layer
          key={element.id}
          editor={editor}
          element={element}
          problem={problems?.get(element.id)}
        />
      ))}
      {background && (
        <Row role="listitem" style={styles.layer}>
          <Tap onPress={() => editor.showTab('setup')} style={styles.name}>
            <IconTile icon={Wallpaper} mood="neutral" size={36} />
            <Txt kind="control">Background</Txt>
          </Tap>
        </Row>
      )}
    </Column>
  );
}

const useStyles = makeStyles(theme => ({
  list: { marginHorizontal: -space.sm },
  layer: {
    paddingRight: space.xs,
    borderRadius: corner.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { borderColor: theme.brandText },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.ms, padding: 7 },
}));
