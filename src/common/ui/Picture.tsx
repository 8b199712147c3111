import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { appServices } from '../../services/appServices';
import { corner, makeStyles, useTheme } from '../../theme';
import { usePicture } from '../offline/pictures';

interface Props {
  url: string | null | undefined;
  /** Without one, screen readers pass over it. */
  label?: string;
  fullSize?: boolean;
  style?: StyleProp<ViewStyle>;
}

type ImageProps = Pick<Props, 'label'> & { url: string };

function NoImage(): ReactElement {
  return <ImageIcon size={24} color={useTheme().quiet} />;
}

function SmallImage({ url, label, sharper }: ImageProps & { sharper?: string }): ReactNode {
  const { Bitmap } = appServices();
  const { data, isError } = usePicture('thumbnail', url);
  const uri = sharper ?? data;
  if (!uri) return isError && <NoImage />;
  return <Bitmap uri={uri} label={label} />;
}

/** The thumbnail stands in until the full size arrives, which offline it may not. */
function FullImage(props: ImageProps): ReactElement {
  return <SmallImage {...props} sharper={usePicture('picture', props.url).data} />;
}

/** A catalog image or logo, whole, on a neutral ground. */
export function Picture({ url, label, fullSize, style }: Props): ReactElement {
  const styles = useStyles();
  const Shown = fullSize ? FullImage : SmallImage;
  return (
    <View aria-hidden={!label} style={[styles.well, style]}>
      {url ? <Shown url={url} label={label} /> : <NoImage />}
    </View>
  );
}

export function Thumbnail({
  url,
  size = 52,
}: Pick<Props, 'url'> & { size?: number }): ReactElement {
  const square = { width: size, height: size, padding: size / 10, borderRadius: corner.sm };
  return <Picture url={url} style={square} />;
}

const useStyles = makeStyles(theme => ({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.md,
    backgroundColor: theme.well,
  },
}));
