declare module '*.geojson' {
  /** A Metro asset module. */
  const asset: number;
  export default asset;
}
