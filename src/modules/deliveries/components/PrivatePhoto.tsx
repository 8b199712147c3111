import { useMemo, type ReactElement } from 'react';
import { Image } from 'react-native';
import { useFiles } from '../../../common/hooks/useFiles';
import { Loaded } from '../../../common/ui';
import { dataUriOf } from '../../../common/utils/dataUri';
import { corner, makeStyles } from '../../../theme';

const HEIGHT = 240;

interface Props {
  photoId: string;
  label: string;
  /** Needed for someone else's photo. */
  orderId?: string;
}

export function PrivatePhoto({ photoId, label, orderId }: Props): ReactElement {
  const styles = useStyles();
  const files = useFiles([photoId], orderId);
  const photo = files.data?.get(photoId);
  const uri = useMemo(() => photo && dataUriOf(photo), [photo]);
  return (
    <Loaded from={files} skeleton={{ rows: 1, height: HEIGHT }}>
      {() => (
        <Image source={{ uri }} aria-label={label} resizeMode="contain" style={styles.photo} />
      )}
    </Loaded>
  );
}

const useStyles = makeStyles(theme => ({
  photo: { height: HEIGHT, borderRadius: corner.md, backgroundColor: theme.well },
}));
