import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconTile, optionsOf, Scroller, Tap, Txt } from '../../../../common/ui';
import { corner, makeStyles, SMALLEST_TARGET, space, useTheme } from '../../../../theme';
import { useDesignImage } from '../../hooks/useDesignImage';
import type { Editor } from '../../hooks/useEditor';
import { useEditorLayout } from '../../hooks/useEditorLayout';
import { ELEMENT_KINDS, type ElementKind } from '../../services/elementWords';
import {
  newImage,
  newLogo,
  newPhoto,
  newQrCode,
  newShape,
  newText,
} from '../../services/newElements';
import { ELEMENT_ICONS } from './elementIcons';

export function Toolbox({ editor }: { editor: Editor }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { beside, narrow } = useEditorLayout();
  const { add, kit } = editor;
  const upload = useDesignImage(editor, image => add(newImage(editor, image)));
  const actions: Record<ElementKind, () => void> = {
    text: () => add(newText(editor, 'Your text')),
    image: upload.pick,
    photo: () => add(...newPhoto(editor)),
    logo: () =>
      kit.logo
        ? add(newLogo(editor, kit.logo))
        : editor.showNotice('There is no logo yet. Add one under Admin, Branding'),
    shape: () => add(newShape(editor)),
    qr: () => add(newQrCode(editor)),
  };
  const tile = beside ? 44 : narrow ? 30 : 36;

  return (
    <Scroller
      role="toolbar"
      aria-label="Add"
      alwaysBounceVertical={false}
      style={styles.box}
      contentContainerStyle={beside ? styles.rail : styles.strip}
    >
      {optionsOf(ELEMENT_KINDS).map(({ value: kind, label }) => {
        const busy = kind === 'image' && upload.progress !== null;
        return (
          <Tap
            key={kind}
            aria-label={`Add ${label}`}
            disabled={busy}
            onPress={actions[kind]}
            style={[styles.tool, !beside && styles.even, !beside && !narrow && styles.inline]}
          >
            {busy ? (
              <ActivityIndicator color={theme.brandText} style={{ width: tile, height: tile }} />
            ) : (
              <IconTile icon={ELEMENT_ICONS[kind]} size={tile} />
            )}
            <Txt kind={beside || narrow ? 'tiny' : 'label'} numberOfLines={1}>
              {busy ? `${Math.round((upload.progress ?? 0) * 100)}%` : label}
            </Txt>
          </Tap>
        );
      })}
    </Scroller>
  );
}

const useStyles = makeStyles(theme => ({
  box: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  rail: { minWidth: 76, gap: space.md, paddingVertical: space.md },
  strip: { flexDirection: 'row', padding: 6 },
  tool: { minHeight: SMALLEST_TARGET, alignItems: 'center', justifyContent: 'center', gap: 3 },
  even: { flex: 1 },
  inline: { flexDirection: 'row', gap: space.sm },
}));
