declare module '*.pdf' {
  const assetModule: number;
  export default assetModule;
}
