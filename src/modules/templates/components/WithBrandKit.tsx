import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactElement, ReactNode } from 'react';
import type { StoredBrandKit } from '../../../../domain/templates/stored';
import { Loaded, StateMessage, type SkeletonShape } from '../../../common/ui';
import { useBrandKit } from '../hooks/useTemplates';

interface Props {
  skeleton: SkeletonShape;
  children: (kit: StoredBrandKit) => ReactNode;
}

/** A new organisation's kit arrives a moment after the organisation does. */
export function WithBrandKit({ skeleton, children }: Props): ReactElement {
  const kit = useBrandKit();
  if (kit.data === null) {
    const advice = 'Your fonts, colours and starter templates will appear here in a moment.';
    return <StateMessage icon={SwatchBook} title="Preparing your brand kit" advice={advice} />;
  }
  return (
    <Loaded from={kit} skeleton={skeleton}>
      {children}
    </Loaded>
  );
}
