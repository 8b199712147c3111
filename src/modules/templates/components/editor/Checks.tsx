import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Finding } from '../../../../../artwork/reviewDesign';
import { elementsOf } from '../../../../../domain/templates/artworkSource';
import { isBlank } from '../../../../../domain/templates/template';
import { dotted, formatCount } from '../../../../../domain/words';
import { Column, Dialog, IconTile, ListRow, Notice, Tap, Txt } from '../../../../common/ui';
import { corner, moodColours, SMALLEST_TARGET, space, useTheme } from '../../../../theme';
import type { Review } from '../../hooks/useDraftArtwork';
import type { Editor } from '../../hooks/useEditor';
import { elementName } from '../../services/elementWords';

const ICONS = { danger: CircleAlert, caution: TriangleAlert, good: CircleCheck };

interface ListProps {
  editor: Editor;
  review: Review;
  /** Called when a finding is opened on the page. */
  onOpened: () => void;
}

export function FindingList({ editor, review, onOpened }: ListProps): ReactElement {
  const { design } = editor;
  const group = (title: string, findings: Finding[], mood: 'danger' | 'caution') =>
    findings.length > 0 && (
      <Column gap="none">
        <Txt kind="label" style={styles.group}>
          {title}
        </Txt>
        {findings.map(({ place, elementId, message }, index) => {
          const element = elementsOf(design).find(each => each.id === elementId);
          const open = (): void => {
            editor.select(elementId);
            editor.showTab('element');
            onOpened();
          };
          return (
            <ListRow
              key={index}
              title={dotted(place, element && elementName(element, design.fields))}
              before={<IconTile icon={ICONS[mood]} mood={mood} size={36} />}
              onPress={element && open}
            >
              <Txt kind="small">{message}</Txt>
            </ListRow>
          );
        })}
      </Column>
    );
  if (review.faults.length + review.cautions.length === 0) {
    return <Notice mood="good" message="Everything fits, even with the longest values." />;
  }
  return (
    <>
      {group('Fix before publishing', review.faults, 'danger')}
      {group('Worth a look', review.cautions, 'caution')}
    </>
  );
}

function verdictOf({ faults, cautions }: Review): [keyof typeof ICONS, string] {
  if (faults.length > 0) return ['danger', `${formatCount(faults.length)} to fix`];
  if (cautions.length > 0) return ['caution', `${formatCount(cautions.length)} to check`];
  return ['good', 'Ready to print'];
}

export function ChecksButton(props: {
  editor: Editor;
  review?: Review;
  worded: boolean;
}): ReactElement | null {
  const { editor, review, worded } = props;
  const theme = useTheme();
  const [open, setOpen] = useState(false);
  if (!review || editor.design.pages.every(isBlank)) return null;

  const [mood, verdict] = verdictOf(review);
  const { ink, tint } = moodColours(theme, mood);
  const Icon = ICONS[mood];
  const close = (): void => setOpen(false);
  return (
    <>
      <Tap
        aria-label={`Checks: ${verdict}`}
        onPress={() => setOpen(true)}
        style={[styles.verdict, { backgroundColor: tint }]}
      >
        <Icon size={18} color={ink} />
        {worded && (
          <Txt kind="control" style={{ color: ink }}>
            {verdict}
          </Txt>
        )}
      </Tap>
      {open && (
        <Dialog title="Checks" onClose={close}>
          <FindingList editor={editor} review={review} onOpened={close} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: space.sm },
  verdict: {
    minHeight: SMALLEST_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 13,
    borderRadius: corner.pill,
  },
});
