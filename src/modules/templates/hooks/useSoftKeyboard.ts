export { useSoftKeyboard } from '../../../common/hooks/useSoftKeyboard';
