import noop from 'lodash/noop';
import { memo, type ReactElement } from 'react';
import { useLayout } from '../../../common/hooks/useLayout';
import { Button, Row } from '../../../common/ui';
import type { CampaignDraft } from '../hooks/useCampaignDraft';

interface Props extends Pick<CampaignDraft, 'dirty' | 'saving' | 'save'> {
  onReview: () => void;
}

export const DraftActions = memo(function DraftActions(props: Props): ReactElement {
  const { dirty, saving, save, onReview } = props;
  return (
    <Row gap="sm">
      <Button
        label="Save draft"
        look="outline"
        online
        disabled={!dirty}
        pending={saving}
        onPress={() => void save().catch(noop)}
      />
      <Button label="Review and submit" grow={useLayout().narrow} online onPress={onReview} />
    </Row>
  );
});
