declare module '@assets/map/*' {
  const assetId: number;
  export default assetId;
}
