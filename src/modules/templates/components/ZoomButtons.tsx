import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo, type ReactElement } from 'react';
import { IconButton, Row } from '../../../common/ui';
import { corner, makeStyles } from '../../../theme';

interface Props {
  zoom: number;
  mostZoom: number;
  step?: number;
  zoomBy: (factor: number) => void;
}

export const ZoomButtons = memo(function ZoomButtons(props: Props): ReactElement {
  const { zoom, mostZoom, step = 1.45, zoomBy } = props;
  return (
    <Row gap="none" style={useStyles().pair}>
      <IconButton
        label="Zoom out"
        icon={ZoomOut}
        disabled={zoom <= 1}
        onPress={() => zoomBy(1 / step)}
      />
      <IconButton
        label="Zoom in"
        icon={ZoomIn}
        disabled={zoom >= mostZoom}
        onPress={() => zoomBy(step)}
      />
    </Row>
  );
});

const useStyles = makeStyles(theme => ({
  pair: { borderRadius: corner.pill, backgroundColor: theme.card },
}));
