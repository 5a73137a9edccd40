declare module '@tesseract.js-data/*' {
  const data: { langPath: string };
  export default data;
}
