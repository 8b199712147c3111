import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Image, Path, Rect } from 'react-native-svg';
import type { Primitive } from '../../../../artwork/drawing';
import type { Layout } from '../../../../artwork/types';
import type { Artwork } from '../hooks/useArtwork';
import { SHEET_COLOURS } from './sheetColours';

interface DrawnProps {
  primitive: Primitive;
  address: string | undefined;
}

const Drawn = memo(function Drawn({ primitive, address }: DrawnProps): ReactElement | null {
  const clipId = useId();
  if (primitive.kind === 'path') {
    const { d, fill, stroke, strokeWidth } = primitive;
    return <Path d={d} fill={fill} stroke={stroke} strokeWidth={strokeWidth} />;
  }
  if (!address) return null;
  const { x, y, width, height } = primitive.clip;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={x} y={y} width={width} height={height} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Image {...primitive.box} href={{ uri: address }} preserveAspectRatio="none" />
      </G>
    </>
  );
});

export interface ArtworkViewProps {
  artwork: Pick<Artwork, 'drawPage' | 'imageAddress'>;
  layout: Layout;
  pageIndex?: number;
  /** Screen points for each point of the page. */
  scale: number;
  /** Otherwise the page is shown as it will be once trimmed. */
  withBleed?: boolean;
  /** Without one, screen readers pass over it. */
  label?: string;
}

/** One page of a layout, on white paper. */
export function ArtworkView(props: ArtworkViewProps): ReactElement {
  const { artwork, layout, pageIndex = 0, scale, withBleed, label } = props;
  const bleed = withBleed ? layout.bleed : 0;
  const [width, height] = [layout.width + 2 * bleed, layout.height + 2 * bleed];
  const size = { width: width * scale, height: height * scale };
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={{ ...size, backgroundColor: SHEET_COLOURS.paper }}
    >
      <Svg {...size} viewBox={`${-bleed} ${-bleed} ${width} ${height}`}>
        {artwork.drawPage(layout, pageIndex).map((primitive, layer) => (
          <Drawn
            key={layer}
            primitive={primitive}
            address={
              primitive.kind === 'image' ? artwork.imageAddress(primitive.fileId) : undefined
            }
          />
        ))}
      </Svg>
    </View>
  );
}
