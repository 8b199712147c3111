import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useLayout } from '../../../../common/hooks/useLayout';
import { IconTile, optionsOf, Tap, Txt } from '../../../../common/ui';
import { corner, makeStyles, SMALLEST_TARGET, space, useTheme } from '../../../../theme';
import { useDesignImage } from '../../hooks/useDesignImage';
import type { Editor } from '../../hooks/useEditor';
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
  const { wide, narrow } = useLayout();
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
  const tile = wide ? 44 : narrow ? 30 : 36;

  return (
    <View role="toolbar" aria-label="Add" style={[styles.box, wide ? styles.rail : styles.strip]}>
      {optionsOf(ELEMENT_KINDS).map(({ value: kind, label }) => {
        const busy = kind === 'image' && upload.progress !== null;
        return (
          <Tap
            key={kind}
            aria-label={`Add ${label}`}
            disabled={busy}
            onPress={actions[kind]}
            style={[styles.tool, !wide && styles.even, !wide && !narrow && styles.inline]}
          >
            {busy ? (
              <ActivityIndicator color={theme.brandText} style={{ width: tile, height: tile }} />
            ) : (
              <IconTile icon={ELEMENT_ICONS[kind]} size={tile} />
            )}
            <Txt kind={wide || narrow ? 'tiny' : 'label'} numberOfLines={1}>
              {busy ? `${Math.round((upload.progress ?? 0) * 100)}%` : label}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  box: {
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
