// Metro gives the number by which it knows the asset.
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
