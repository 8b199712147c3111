import { Typeface } from '../../../artwork/Typeface';
import { Refusal } from '../../../domain/calls/refusal';

const SIGNATURES = ['\0\x01\0\0', 'true', 'OTTO'];

/** Does to every glyph what printing will, so that a bad font fails at upload. */
export function inspectFont(bytes: Buffer): { name: string } {
  if (!SIGNATURES.includes(bytes.toString('latin1', 0, 4)))
    throw new Refusal('invalid', 'Choose a single TTF or OTF font');
  try {
    const { font } = new Typeface(bytes);
    const licence = font['OS/2']?.fsType;
    if (licence?.noEmbedding || licence?.noSubsetting || licence?.bitmapOnly)
      throw new Refusal('invalid', "This font's licence does not allow it in a print file");
    if (Object.keys(font.variationAxes).length > 0)
      throw new Refusal('invalid', 'This is a variable font. Choose one of its static styles');
    const subset = font.createSubset();
    for (let id = 0; id < font.numGlyphs; id++) {
      font.getGlyph(id)?.path.toSVG();
      subset.includeGlyph(id);
    }
    subset.encode();
    font.layout('Office 0123');
    return { name: font.fullName ?? 'Font' };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid', 'This font is damaged');
  }
}
