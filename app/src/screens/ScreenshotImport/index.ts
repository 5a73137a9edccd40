export { ScreenshotImport } from './ScreenshotImport';
