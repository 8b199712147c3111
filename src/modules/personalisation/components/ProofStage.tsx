import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeValues,
  reasonsFor,
  type Personalisation,
} from '../../../../domain/personalisation/values';
import type { TemplateElement } from '../../../../domain/templates/element';
import { fieldKeysOf, type DesignPage } from '../../../../domain/templates/template';
import { formatCount } from '../../../../domain/words';
import type { Bound } from '../../../common/hooks/useFields';
import { useLayout } from '../../../common/hooks/useLayout';
import { useSoftKeyboard } from '../../../common/hooks/useSoftKeyboard';
import { Chips, Column, Pill, Row, Txt, type Loadable } from '../../../common/ui';
import { space } from '../../../theme';
import { SHEET_COLOURS } from '../../templates/components/sheetColours';
import { SheetWindow } from '../../templates/components/SheetWindow';
import { Well } from '../../templates/components/Well';
import { ZoomButtons } from '../../templates/components/ZoomButtons';
import type { Artwork } from '../../templates/hooks/useArtwork';
import { useViewport } from '../../templates/hooks/useViewport';
import { usePinchAndPan } from '../hooks/usePinchAndPan';

function placesOf(key: string | null, page: DesignPage | undefined): TemplateElement[] {
  return page && key ? page.elements.filter(element => fieldKeysOf(element).includes(key)) : [];
}

/** The page in view, which turns to a newly focused field unless it shows that field itself. */
function useShownPage(pages: DesignPage[], focusedKey: string | null): Bound<number> {
  const [shown, setShown] = useState({ index: 0, focusedKey });
  if (shown.focusedKey !== focusedKey) {
    const showsIt = (index: number): boolean => placesOf(focusedKey, pages[index]).length > 0;
    setShown({ index: [shown.index, ...pages.keys()].find(showsIt) ?? shown.index, focusedKey });
  }
  return {
    value: shown.index < pages.length ? shown.index : 0,
    onChange: index => setShown({ index, focusedKey }),
  };
}

interface Props {
  values: Personalisation;
  /** The field being filled in, whose page is shown and whose place is outlined. */
  focusedKey?: string | null;
  /** Something wrong that the layout cannot know of. */
  fault?: string;
  action: ReactNode;
  pager?: ReactNode;
  caption?: string;
}

function Proof(props: Props & { artwork: Artwork }): ReactElement {
  const { artwork, values, focusedKey = null, fault, action, pager, caption } = props;
  const { pages, fields } = artwork.inputs.template;
  const { wide, narrow } = useLayout();
  // Above a keyboard there is room for the proof or its controls, and not for both.
  const withControls = !useSoftKeyboard() || wide;
  const viewport = useViewport(artwork.inputs.template);
  const gesture = usePinchAndPan(viewport);
  const shown = useShownPage(pages, focusedKey);
  const page = pages[shown.value];

  const layout = useMemo(() => artwork.layOut(values), [artwork, values]);
  const toFix = fault ? 1 : reasonsFor(fields, layout.problems).length;
  const edge = narrow ? space.sm : space.md;

  return (
    <Column gap="none" grow style={{ paddingVertical: withControls ? edge : 0 }}>
      {withControls && (
        <Row gap="sm" align="flex-start" style={{ paddingHorizontal: edge }}>
          <Column grow>
            {pages.length > 1 && (
              <Chips
                label="Page"
                scrolls
                options={pages.map(({ name }, index) => ({ value: index, label: name }))}
                {...shown}
              />
            )}
          </Column>
          {action}
        </Row>
      )}
      <SheetWindow
        artwork={artwork}
        layout={layout}
        pageIndex={shown.value}
        label={`Proof, ${page?.name}: ${describeValues(fields, values)}`}
        viewport={viewport}
        gesture={gesture}
      >
        {placesOf(focusedKey, page).map(place => (
          <View key={place.id} style={[styles.place, viewport.frameOf(place)]}>
            <View style={styles.outline} />
          </View>
        ))}
      </SheetWindow>
      {withControls && (
        <Row gap="sm" style={{ paddingHorizontal: edge }}>
          <Row grow>
            {pager}
            {!(narrow && pager) && (
              <View>
                <Pill
                  label={toFix > 0 ? `${formatCount(toFix)} to put right` : 'Ready to print'}
                  mood={toFix > 0 ? 'caution' : 'good'}
                />
              </View>
            )}
            <Txt kind="small" grow numberOfLines={2}>
              {caption ?? (narrow ? 'Cut at the dashes' : 'Dashed line is the trim')}
            </Txt>
          </Row>
          <ZoomButtons {...viewport} />
        </Row>
      )}
    </Column>
  );
}

/** A proof on its grey ground, with the controls for looking at it. */
export function ProofStage({
  artwork,
  ...proof
}: Props & { artwork: Loadable<Artwork> }): ReactElement {
  return <Well from={artwork}>{loaded => <Proof {...proof} artwork={loaded} />}</Well>;
}

const styles = StyleSheet.create({
  place: { position: 'absolute' },
  outline: {
    flex: 1,
    margin: -space.xs,
    borderWidth: 1.5,
    borderRadius: space.xs,
    borderColor: SHEET_COLOURS.selection,
  },
});
