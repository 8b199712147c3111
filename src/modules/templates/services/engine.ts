// One module, so that the font libraries are one download, made when artwork is first shown.
export { drawPage } from '../../../../artwork/drawing';
export { layOut } from '../../../../artwork/layOut';
export { Typeface } from '../../../../artwork/Typeface';
