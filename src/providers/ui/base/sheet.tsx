export { Sheet } from './bottom-sheet';
