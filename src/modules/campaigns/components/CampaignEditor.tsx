import noop from 'lodash/noop';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Estate } from '../../../../domain/campaigns/allocate';
import { formatDay } from '../../../../domain/time/format';
import { dotted } from '../../../../domain/words';
import type { Bound } from '../../../common/hooks/useFields';
import { useLayout } from '../../../common/hooks/useLayout';
import { useLeaveGuard } from '../../../common/hooks/useLeaveGuard';
import {
  Column,
  DiscardDialog,
  Notice,
  optionsOf,
  Page,
  Panel,
  Row,
  Scroller,
  Segments,
} from '../../../common/ui';
import { space } from '../../../theme';
import type { CampaignDraft } from '../hooks/useCampaignDraft';
import { useOutcome } from '../hooks/useOutcome';
import {
  withFindings,
  type ArtworkFindings,
  type FindingsByLine,
} from '../services/artworkFindings';
import { ArtworkChecks } from './ArtworkChecks';
import { CampaignFigures } from './CampaignFigures';
import { DraftGrid } from './grid/DraftGrid';
import { DetailsSection } from './plan/DetailsSection';
import { ItemsSection } from './plan/ItemsSection';
import { StoresSection } from './plan/StoresSection';
import { SteadyButton } from './SteadyButton';
import { SubmitCampaignDialog } from './SubmitCampaignDialog';

const PARTS = { details: 'Details', stores: 'Stores', items: 'Items', grid: 'Grid' };
type Part = keyof typeof PARTS;

const PartChooser = memo(function PartChooser(chosen: Bound<Part>): ReactElement {
  const { narrow } = useLayout();
  const options = optionsOf(PARTS).filter(({ value }) => narrow || value !== 'grid');
  return <Segments label="Part" options={options} {...chosen} />;
});

/** Apart from the editor, because the navigator redraws whoever starts to hold it. */
function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const question = useLeaveGuard(unsaved);
  return question && <DiscardDialog {...question} />;
}

interface Props {
  draft: CampaignDraft;
  estate: Estate;
}

/** The plan beside its grid, or where only one fits, each in turn. */
export function CampaignEditor({ draft, estate }: Props): ReactElement {
  const { fields, dirty, saving, save } = draft;
  const { wide, narrow } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const [chosenPart, setPart] = useState<Part>(fields.lines.length > 0 ? 'grid' : 'stores');
  const part = !narrow && chosenPart === 'grid' ? 'items' : chosenPart;
  const [openLineId, setOpenLineId] = useState<string | null>(null);
  const [submitting, setSubmitting] = useState(false);
  const [findings, setFindings] = useState<FindingsByLine>(new Map());
  const noteFindings = useCallback(
    (lineId: string, found: ArtworkFindings) =>
      setFindings(all => withFindings(all, lineId, found)),
    [],
  );
  const outcome = useOutcome(fields, estate, findings);
  const work = { draft, estate, outcome };

  const parts = <PartChooser value={part} onChange={setPart} />;
  const figures = <CampaignFigures outcome={outcome} departmentId={fields.departmentId} />;
  const actions = (
    <Row gap="sm">
      <SteadyButton
        label="Save draft"
        look="outline"
        online
        disabled={!dirty}
        pending={saving}
        onPress={() => void save().catch(noop)}
      />
      <SteadyButton
        label="Review and submit"
        grow={narrow}
        online
        onPress={() => setSubmitting(true)}
      />
    </Row>
  );

  return (
    <Page
      back
      title={fields.name || 'Campaign'}
      subtitle={dotted(
        dirty ? 'Unsaved changes' : 'Draft saved',
        fields.inStoreOn && `In store ${formatDay(fields.inStoreOn)}`,
      )}
      actions={!narrow && actions}
    >
      {/* It covers the tab bar, which would otherwise keep it clear of the home bar. */}
      <Column grow gap="ms" style={!wide && { paddingBottom: bottom }}>
        {!submitting && <Notice mood="danger" message={draft.refusal?.message} />}
        {!wide && figures}
        {narrow && parts}
        <Row grow align="stretch" gap="md">
          <Panel
            role="region"
            aria-label="Plan"
            grow={narrow}
            gap="none"
            style={[
              styles.plan,
              !narrow && { width: wide ? 340 : 290 },
              part === 'grid' && styles.hidden,
            ]}
          >
            {!narrow && <Column style={styles.parts}>{parts}</Column>}
            <Scroller contentContainerStyle={styles.section}>
              {part === 'details' && <DetailsSection draft={draft} />}
              {part === 'stores' && (
                <StoresSection
                  estate={estate}
                  takingPart={outcome.grid.rows.length}
                  value={fields.stores}
                  onChange={stores => draft.change({ stores })}
                />
              )}
              {(part === 'items' || part === 'grid') && (
                <ItemsSection {...work} openLineId={openLineId} onOpen={setOpenLineId} />
              )}
            </Scroller>
          </Panel>
          <Column grow style={narrow && part !== 'grid' && styles.hidden}>
            {wide && figures}
            <DraftGrid {...work} focusedLineId={openLineId} />
          </Column>
        </Row>
        {narrow && actions}
      </Column>
      <ArtworkChecks fields={fields} estate={estate} onFound={noteFindings} />
      {submitting && (
        <SubmitCampaignDialog
          draft={draft}
          outcome={outcome}
          onEditDetails={() => {
            setSubmitting(false);
            setPart('details');
          }}
          onClose={() => setSubmitting(false)}
        />
      )}
      <LeaveGuard unsaved={dirty} />
    </Page>
  );
}

const styles = StyleSheet.create({
  plan: { padding: 0 },
  parts: { padding: space.md, paddingBottom: space.xs },
  section: { gap: space.md, padding: space.md },
  hidden: { display: 'none' },
});
