import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Button, Dialog, Loaded, Notice } from '../../../common/ui';
import { appServices } from '../../../services/appServices';
import { corner, makeStyles } from '../../../theme';
import { useBillingPdf, type PdfRequest } from '../hooks/useBillingPdf';

const HAND_OVER =
  Platform.OS === 'web' ? { label: 'Download', icon: Download } : { label: 'Share', icon: Share };

interface Props {
  title: string;
  request: PdfRequest;
  onClose: () => void;
}

export function PdfDialog({ title, request, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { PdfViewer, shareFile } = appServices().files;
  const pdf = useBillingPdf(request);
  const sharing = useMutation({ mutationFn: shareFile });
  const [undrawn, setUndrawn] = useState(false);
  return (
    <Dialog
      title={title}
      width={860}
      holdsList
      onClose={onClose}
      footer={
        <>
          <Notice mood="caution" message={undrawn ? 'The PDF could not be shown here.' : null} />
          <Notice
            mood="danger"
            message={sharing.error && 'The PDF could not be shared. Try again.'}
          />
          <Button
            {...HAND_OVER}
            disabled={!pdf.data}
            pending={sharing.isPending}
            onPress={() => pdf.data && sharing.mutate(pdf.data)}
          />
        </>
      }
    >
      <Loaded from={pdf} skeleton={{ rows: 4, height: 96 }}>
        {({ bytes }) => (
          <View style={styles.desk}>
            <PdfViewer bytes={bytes} label={title} onError={() => setUndrawn(true)} />
          </View>
        )}
      </Loaded>
    </Dialog>
  );
}

const useStyles = makeStyles(theme => ({
  desk: { flex: 1, overflow: 'hidden', borderRadius: corner.md, backgroundColor: theme.well },
}));
