/** An image drawn whole and centred, in all the room that its parent has. */
export interface BitmapProps {
  uri: string;
  label?: string;
}
